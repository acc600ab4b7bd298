import type { Input, Route } from '@bellwether/contract/route';
import type { ReactElement } from 'react';
import { useWrite } from '@/hooks/use-write';
import { showConfirmation } from '@/src/utils/toast';
import { Button, type ButtonProps } from './button';

interface Props<R extends Route> extends Omit<ButtonProps, 'onPress' | 'isBusy'> {
  route: R;
  input: NoInfer<Input<R>>;
  /** The toast that says it worked. */
  confirmation: string;
  onDone?: () => void;
}

/** A button that sends one write. */
export function WriteButton<R extends Route>({
  route,
  input,
  confirmation,
  onDone,
  ...button
}: Props<R>): ReactElement {
  const write = useWrite(route);
  function handleDone(): void {
    onDone?.();
    showConfirmation(confirmation);
  }
  return <Button {...button} isBusy={write.isPending} onPress={() => write.run(input, handleDone)} />;
}
