import type { PushPayload } from '@bellwether/contract/notifications/schemas';

export type PushPermission = 'granted' | 'denied' | 'undecided' | 'unsupported';

type Listen = (handler: (payload: PushPayload) => void) => () => void;

/** `register`, `onReceive` and `onOpen` each return the function that undoes them. */
export interface PushGateway {
  /** Starts raising this person's notifications on this device. */
  register: (userId: string) => () => void;
  onReceive: Listen;
  /** Also hears of a tap that came before it listened, such as the one that started the app. */
  onOpen: Listen;
  permission: () => Promise<PushPermission>;
  askPermission: () => Promise<unknown>;
}

/** A notification remembers whose it is, since colleagues share the desk's tablet. */
export type AddressedPush = { userId: string; payload: PushPayload };

/** The place where a phone or a browser shows notifications. */
export interface NotificationTray extends Pick<PushGateway, 'permission' | 'askPermission'> {
  show: (words: { title: string; body: string }, push: AddressedPush) => Promise<unknown>;
  onTap: (handler: (push: AddressedPush) => void) => void;
  clear: () => Promise<void>;
}
