import { confirmMustRead } from '@bellwether/contract/chat/routes';
import { pathToMessage } from '@bellwether/contract/chat/rules';
import type { FoundMessage } from '@bellwether/contract/chat/schemas';
import type { Location } from '@bellwether/contract/locations/schemas';
import type { Shift } from '@bellwether/contract/schedule/schemas';
import type { Today } from '@bellwether/contract/today/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConcernRow } from '@/components/attention/concern-row';
import { gistOf } from '@/components/chat/chat-words';
import { ShiftCard } from '@/components/schedule/week/shift-card';
import { ShiftSheet } from '@/components/schedule/week/shift-sheet';
import { TaskRow } from '@/components/tasks/task-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Loaded } from '@/components/ui/loaded';
import { RowGroup } from '@/components/ui/row';
import { Screen, Section } from '@/components/ui/screen';
import { Inline } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import type { Day } from '@/hooks/use-day';
import { useCan } from '@/hooks/use-me';
import { useOpenPath } from '@/hooks/use-open-path';
import { useScheduleWords } from '@/hooks/use-schedule-words';
import { useSheet } from '@/hooks/use-sheet';
import { CallsSection, type CallChoice } from './calls-section';

function OwnShift({ shift }: { shift: Shift }): ReactElement {
  const sheet = useSheet();
  return (
    <>
      <ShiftCard shift={shift} onPress={sheet.open} />
      {sheet.isOpen && <ShiftSheet shift={shift} onClose={sheet.close} />}
    </>
  );
}

function MustRead({ message }: { message: FoundMessage }): ReactElement {
  const { t } = useTranslation();
  const openPath = useOpenPath();
  return (
    <Card>
      <Text variant="label">{`${message.senderName} · ${message.threadName}`}</Text>
      <Text selectable>{message.body || gistOf(message, t)}</Text>
      <Inline wrap>
        <WriteButton
          kind="secondary"
          icon="checkmark"
          label={t('chat.confirm')}
          route={confirmMustRead}
          input={{ id: message.id }}
          confirmation={t('chat.confirmed')}
        />
        <Button kind="quiet" label={t('today.open_chat')} onPress={() => openPath(pathToMessage(message))} />
      </Inline>
    </Card>
  );
}

function Duties({ shifts, mustReads, approvals, tasks }: Today): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {shifts.map((shift) => (
        <OwnShift key={shift.id} shift={shift} />
      ))}
      {mustReads.length > 0 && (
        <Section title={t('today.must_reads')}>
          {mustReads.map((message) => (
            <MustRead key={message.id} message={message} />
          ))}
        </Section>
      )}
      {approvals.length > 0 && (
        <Section title={t('today.approvals')}>
          <RowGroup>
            {approvals.map((concern) => (
              <ConcernRow key={concern.kind} concern={concern} />
            ))}
          </RowGroup>
        </Section>
      )}
      {tasks.length > 0 && (
        <Section title={t('today.tasks')}>
          <RowGroup>
            {tasks.map((task) => (
              <TaskRow key={task.id} task={task} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

interface Props extends CallChoice {
  day: Day;
  /** None under "All locations". */
  location: Location | undefined;
}

export function DayPane({ day, location, ...choice }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const seesMembers = useCan('members.view');
  const mayLog = useCan('contacts.log');
  const [firstCall] = day.calls[choice.list];
  const subtitle = location
    ? [words.day(location.today), day.query.data?.shifts.length === 0 && t('today.no_shift')]
    : [t('today.everywhere')];
  return (
    <Screen
      title={t('today.title')}
      subtitle={subtitle.filter(Boolean).join(' · ')}
      footer={
        mayLog &&
        firstCall &&
        !choice.selectedId && (
          <Button icon="call" label={t('today.calls.start')} onPress={() => choice.onSelect(firstCall)} />
        )
      }
    >
      <Loaded query={day.query}>
        {(today) => (
          <>
            <Duties {...today} />
            {location && seesMembers && (
              <CallsSection
                {...choice}
                day={day}
                callers={today.callers}
                poolSize={today.poolSize}
                location={location}
              />
            )}
            {!location && <Text tone="muted">{t('today.choose_location')}</Text>}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
