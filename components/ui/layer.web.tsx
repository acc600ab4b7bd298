import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { useIsOnScreen } from '@/hooks/use-is-on-screen';
import type { LayerProps } from './layer-props';
import { Toasts } from './toasts';

export { Fragment as LayerHost } from 'react';

/** A browser can stack modals, and keeps the keyboard's focus in the top one. */
export function Layer({ label, onRequestClose, children }: LayerProps): ReactElement {
  return (
    <Modal transparent visible={useIsOnScreen()} aria-label={label} onRequestClose={onRequestClose}>
      {children}
      <Toasts />
    </Modal>
  );
}
