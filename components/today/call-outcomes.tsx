import { ContactOutcome, type ContactMethod, type Member } from '@bellwether/contract/members/schemas';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LogContactSheet } from '@/components/members/log-contact-sheet';
import { Button } from '@/components/ui/button';
import { Inline, Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useLogContact } from '@/hooks/use-log-contact';
import { color, space } from '@/src/theme';
import { showFailure } from '@/src/utils/toast';

interface Props {
  member: Member;
  method: ContactMethod;
  today: string;
  callsLeft: number;
  onLogged: (outcome: ContactOutcome) => void;
  onSkip: () => void;
}

export function CallOutcomes({ member, method, today, callsLeft, onLogged, onSkip }: Props): ReactElement {
  const { t } = useTranslation();
  const logContact = useLogContact(member);
  const [detailing, setDetailing] = useState<{ outcome?: ContactOutcome }>();
  // State would lag behind a double tap.
  const isLogging = useRef(false);

  function handleFailure(error: unknown): void {
    isLogging.current = false;
    showFailure(error);
  }

  function handleOutcome(outcome: ContactOutcome): void {
    // A call-back needs its day.
    if (outcome === 'interested') return setDetailing({ outcome });
    if (isLogging.current) return;
    isLogging.current = true;
    logContact({ method, outcome, note: '' }).then(() => onLogged(outcome), handleFailure);
  }

  return (
    <Stack style={styles.tray}>
      <Inline gap="hair">
        <Stack grow>
          <Text variant="label">{`${t(`members.methods.${method}`)} · ${t('today.calls.left', { count: callsLeft })}`}</Text>
        </Stack>
        <Button kind="quiet" label={t('today.calls.add_note')} onPress={() => setDetailing({})} />
        <Button kind="quiet" label={t('today.calls.skip')} onPress={onSkip} />
      </Inline>
      <Inline wrap>
        {ContactOutcome.options.map((outcome) => (
          <Button
            key={outcome}
            kind="secondary"
            label={t(`members.outcomes.${outcome}`)}
            onPress={() => handleOutcome(outcome)}
            style={styles.outcome}
          />
        ))}
      </Inline>
      {detailing && (
        <LogContactSheet
          member={member}
          chosen={{ method, ...detailing }}
          today={today}
          onLogged={onLogged}
          onClose={() => setDetailing(undefined)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tray: {
    margin: -space.base,
    padding: space.base,
    paddingTop: 0,
    borderTopWidth: 1,
    borderTopColor: color.line,
    backgroundColor: color.card,
  },
  outcome: { flexGrow: 1, paddingHorizontal: space.tight },
});
