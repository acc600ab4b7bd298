import { confirmCompletion, dismissCompletion, undoCompletion } from '@bellwether/contract/education/routes';
import { renewableFrom } from '@bellwether/contract/education/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui/button';
import { ConfirmButton } from '@/components/ui/confirm';
import { Inline, Stack } from '@/components/ui/stack';
import { WriteButton } from '@/components/ui/write-button';
import { useSheet } from '@/hooks/use-sheet';
import { useWrite } from '@/hooks/use-write';
import { MarkSheet } from './mark-sheet';
import type { Standing } from './use-training';

interface Props {
  standing: Standing;
  onDone?: () => void;
}

/** Nothing, unless the viewer has a completion to confirm here. */
export function ConfirmCompletionButton({
  standing: { waiting, isOwn, person, module },
  ...button
}: Props & Pick<ButtonProps, 'kind' | 'grow'>): ReactElement | null {
  const { t } = useTranslation();
  if (!waiting || isOwn) return null;
  return (
    <WriteButton
      {...button}
      route={confirmCompletion}
      input={{ id: waiting.id }}
      label={t('education.confirm')}
      confirmation={t('education.confirmed', { name: person.name, count: module.credits })}
    />
  );
}

/** Whoever sees someone else's standing manages their training. */
export function StandingActions({ standing, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const dismiss = useWrite(dismissCompletion);
  const undo = useWrite(undoCompletion);
  const marker = useSheet();
  const { confirmed, waiting, isOwn, today, person } = standing;

  if (waiting && isOwn) {
    return (
      <WriteButton
        kind="secondary"
        route={dismissCompletion}
        input={{ id: waiting.id }}
        label={t('education.withdraw')}
        confirmation={t('education.withdrawn')}
        onDone={onDone}
      />
    );
  }
  if (waiting) {
    return (
      <Inline>
        <ConfirmButton
          grow
          label={t('education.decline')}
          title={t('education.decline_title')}
          message={t('education.decline_message', { name: person.name })}
          onConfirm={() => dismiss.run({ id: waiting.id }, onDone)}
        />
        <ConfirmCompletionButton grow standing={standing} onDone={onDone} />
      </Inline>
    );
  }
  const markableFrom = confirmed ? renewableFrom(confirmed) : today;
  return (
    <Stack gap="tight">
      {markableFrom !== null && markableFrom <= today && (
        <Button
          icon="checkmark-circle-outline"
          label={t(confirmed ? 'education.mark_renewed' : 'education.mark_done')}
          onPress={marker.open}
        />
      )}
      {confirmed && !isOwn && (
        <ConfirmButton
          icon="arrow-undo"
          label={t('education.undo')}
          title={t('education.undo_title')}
          message={t('education.undo_message', { name: person.name, count: confirmed.credits })}
          onConfirm={() => undo.run({ id: confirmed.id }, onDone)}
        />
      )}
      {marker.isOpen && <MarkSheet standing={standing} onMarked={onDone} onClose={marker.close} />}
    </Stack>
  );
}
