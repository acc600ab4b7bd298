import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Submittable } from '@/hooks/use-schema-form';
import { useSheet } from '@/hooks/use-sheet';
import { Button } from './button';
import { DiscardSheet } from './confirm';
import { SubmitContext } from './fields/text-field';
import { Sheet, type SheetProps } from './sheet';

interface Props extends Omit<SheetProps, 'footer'> {
  form: Submittable;
  submitLabel?: string;
  isDestructive?: boolean;
}

/** A form in a sheet: Enter submits it, and closing it asks before losing what was typed. */
export function FormSheet({
  form,
  submitLabel,
  isDestructive,
  onClose,
  children,
  ...sheet
}: Props): ReactElement {
  const { t } = useTranslation();
  const discard = useSheet();
  return (
    <Sheet
      {...sheet}
      onClose={form.isDirty ? discard.open : onClose}
      footer={
        <Button
          kind={isDestructive ? 'danger' : 'primary'}
          label={submitLabel ?? t('common.save')}
          isBusy={form.isSaving}
          onPress={form.submit}
        />
      }
    >
      <SubmitContext value={form.submit}>{children}</SubmitContext>
      {discard.isOpen && <DiscardSheet onConfirm={onClose} onClose={discard.close} />}
    </Sheet>
  );
}
