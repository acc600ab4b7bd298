import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheet } from '@/hooks/use-sheet';
import { Button, type ButtonProps } from './button';
import { Sheet } from './sheet';
import { Inline } from './stack';
import { Text } from './text';

interface Question {
  title: string;
  message: string;
  onConfirm: () => void;
}

interface Props extends Question {
  confirmLabel: string;
  kind?: 'danger' | 'primary';
  onClose: () => void;
}

/** Asks before something that is hard to undo. From another sheet, render it among that sheet's children. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  kind = 'danger',
  onConfirm,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  function handleConfirm(): void {
    onClose();
    onConfirm();
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Inline>
          <Button grow kind="secondary" label={t('common.cancel')} onPress={onClose} />
          <Button grow kind={kind} label={confirmLabel} onPress={handleConfirm} />
        </Inline>
      }
    >
      <Text tone="muted">{message}</Text>
    </Sheet>
  );
}

export function DiscardSheet(props: Pick<Props, 'onConfirm' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...props}
      title={t('common.discard_title')}
      message={t('common.discard_message')}
      confirmLabel={t('common.discard')}
    />
  );
}

/** A destructive button that asks first. */
export function ConfirmButton({
  title,
  message,
  onConfirm,
  ...button
}: Question & ButtonProps): ReactElement {
  const sheet = useSheet();
  return (
    <>
      <Button kind="danger" {...button} onPress={sheet.open} />
      {sheet.isOpen && (
        <ConfirmSheet
          title={title}
          message={message}
          confirmLabel={button.label}
          onConfirm={onConfirm}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
