export interface Emitter<Events> {
  /** Returns the function that stops listening. */
  on: <Name extends keyof Events>(name: Name, handler: (data: Events[Name]) => void) => () => void;
  emit: <Name extends keyof Events>(name: Name, data: Events[Name]) => void;
}

export function createEmitter<Events>(): Emitter<Events> {
  const handlers: { [Name in keyof Events]?: Set<(data: Events[Name]) => void> } = {};
  return {
    on(name, handler) {
      const listening = (handlers[name] ??= new Set()).add(handler);
      return () => void listening.delete(handler);
    },
    emit: (name, data) => handlers[name]?.forEach((handler) => handler(data)),
  };
}
