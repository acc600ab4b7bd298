import type { Location } from '@bellwether/contract/locations/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipTabs } from '@/components/ui/chips';
import { EmptyState } from '@/components/ui/empty-state';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useCan } from '@/hooks/use-me';
import { useNavigation } from '@/hooks/use-navigation';
import { EducationFrame } from './education-frame';
import { StandingList } from './standing-list';
import { TrainingTable } from './training-table';
import { useTraining, type Training } from './use-training';

const LISTS = ['waiting', 'expiring'] as const;
export type ProgressView = 'progress' | (typeof LISTS)[number];

function Progress({ training, view }: { training: Training; view: ProgressView }): ReactElement {
  const { t } = useTranslation();
  if (training.modules.length === 0)
    return (
      <EmptyState
        icon="school-outline"
        title={t('education.no_modules')}
        message={t('education.no_progress')}
      />
    );
  const explanation = t(`education.views.${view}.explanation`);
  if ((view === 'progress' ? training.people : training[view]).length === 0)
    return (
      <EmptyState icon="school-outline" title={t(`education.views.${view}.none`)} message={explanation} />
    );
  return (
    <>
      {view === 'progress' ? (
        <TrainingTable training={training} />
      ) : (
        <StandingList standings={training[view]} />
      )}
      <Text variant="detail">{explanation}</Text>
    </>
  );
}

export function ProgressPane({ location, view }: { location: Location; view: ProgressView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<'Education'>();
  const seesTeam = useCan('training.manage');
  const query = useTraining(location);
  const lists = LISTS.map((value) => ({
    value,
    label: [t(`education.views.${value}.title`), query.data?.[value].length].filter(Boolean).join(' '),
  }));
  return (
    <EducationFrame
      tab="progress"
      subtitle={t(seesTeam ? 'education.team_at' : 'education.yours_at', { name: location.name })}
      toolbar={
        seesTeam && (
          <ChipTabs
            options={[{ value: 'progress', label: t('education.views.progress.title') }, ...lists]}
            value={view}
            onChange={(section) => navigation.setParams({ section })}
          />
        )
      }
    >
      <Screen isFullWidth>
        <Loaded query={query}>{(training) => <Progress training={training} view={view} />}</Loaded>
      </Screen>
    </EducationFrame>
  );
}
