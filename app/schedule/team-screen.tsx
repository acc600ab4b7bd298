import type { Location } from '@bellwether/contract/locations/schemas';
import { getTeam } from '@bellwether/contract/schedule/routes';
import type { Team } from '@bellwether/contract/schedule/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AtOneLocation } from '@/components/locations/at-one-location';
import { OvertimeSheet } from '@/components/schedule/team/overtime-sheet';
import { TeammateRow } from '@/components/schedule/team/teammate-row';
import { EmptyState } from '@/components/ui/empty-state';
import { Loaded } from '@/components/ui/loaded';
import { Row, RowGroup } from '@/components/ui/row';
import { Screen, Section } from '@/components/ui/screen';
import { useRead } from '@/hooks/use-read';
import { useScheduleWords } from '@/hooks/use-schedule-words';
import { useSheet } from '@/hooks/use-sheet';

function TeamSettings({ locationId, team }: { locationId: string; team: Team }): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const overtime = useSheet();
  return (
    <>
      <RowGroup>
        <Row
          hasChevron
          icon="alarm"
          title={t('schedule.team.overtime')}
          detail={t('schedule.team.overtime_detail', { hours: words.hours(team.overtimeHours) })}
          onPress={overtime.open}
        />
      </RowGroup>
      <Section title={t('schedule.team.people')}>
        {team.people.some(({ membershipId }) => membershipId) ? (
          <RowGroup>
            {team.people.map(
              (person) =>
                person.membershipId && (
                  <TeammateRow
                    key={person.id}
                    person={person}
                    membershipId={person.membershipId}
                    knownJobs={team.jobs}
                  />
                ),
            )}
          </RowGroup>
        ) : (
          <EmptyState
            icon="people-outline"
            title={t('schedule.team.nobody')}
            message={t('schedule.team.nobody_message')}
          />
        )}
      </Section>
      {overtime.isOpen && (
        <OvertimeSheet
          settings={{ locationId, overtimeHours: team.overtimeHours }}
          onClose={overtime.close}
        />
      )}
    </>
  );
}

function TeamAt({ location }: { location: Location }): ReactElement {
  const { t } = useTranslation();
  const team = useRead(getTeam, { locationId: location.id });
  return (
    <Screen title={t('schedule.team.title')} subtitle={t('schedule.team.explanation')}>
      <Loaded query={team}>{(loaded) => <TeamSettings locationId={location.id} team={loaded} />}</Loaded>
    </Screen>
  );
}

export default function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AtOneLocation title={t('schedule.team.title')}>
      {(location) => <TeamAt location={location} />}
    </AtOneLocation>
  );
}
