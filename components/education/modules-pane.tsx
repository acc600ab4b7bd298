import type { Location } from '@bellwether/contract/locations/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { AddButton } from '@/components/ui/icon-button';
import { Loaded } from '@/components/ui/loaded';
import { PullToRefresh } from '@/components/ui/refresh';
import { SplitView } from '@/components/ui/split-view';
import { useCan } from '@/hooks/use-me';
import { useNavigation, useSelection } from '@/hooks/use-navigation';
import { useSheet } from '@/hooks/use-sheet';
import { EducationFrame } from './education-frame';
import { ModuleDetail } from './module-detail';
import { ModuleRow } from './module-row';
import { ModuleSheet } from './module-sheet';
import { useTraining, type Training } from './use-training';

function ModuleList({ location }: { location: Location }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { selectedId, select } = useSelection('TrainingModule');
  const query = useTraining(location);
  const sheet = useSheet();
  const add = useCan('training.manage') && { label: t('education.add'), onPress: sheet.open };
  const waiting = query.data?.waiting.length ?? 0;

  function renderModules(training: Training): ReactElement {
    if (training.modules.length === 0) {
      const message = t(add ? 'education.no_modules_message' : 'education.no_modules_message_staff');
      return (
        <EmptyState icon="school-outline" title={t('education.no_modules')} message={message} action={add} />
      );
    }
    return (
      <ScrollView refreshControl={<PullToRefresh />}>
        {training.modules.map((module) => (
          <ModuleRow
            key={module.id}
            module={module}
            training={training}
            isSelected={module.id === selectedId}
            onPress={() => select(module.id)}
          />
        ))}
      </ScrollView>
    );
  }

  return (
    <EducationFrame
      tab="modules"
      subtitle={t('education.training_at', { name: location.name })}
      actions={add && <AddButton {...add} />}
      toolbar={
        waiting > 0 && (
          <Banner
            tone="accent"
            icon="hourglass"
            message={t('education.to_confirm', { count: waiting })}
            action={{
              label: t('education.review'),
              onPress: () => navigation.navigate('Education', { section: 'waiting' }),
            }}
          />
        )
      }
    >
      <Loaded query={query} isInset>
        {renderModules}
      </Loaded>
      {sheet.isOpen && <ModuleSheet location={location} onClose={sheet.close} />}
    </EducationFrame>
  );
}

export function ModulesPane({ location }: { location: Location }): ReactElement {
  const { t } = useTranslation();
  const { selectedId } = useSelection('TrainingModule');
  return (
    <SplitView
      list={<ModuleList location={location} />}
      detail={selectedId ? <ModuleDetail key={selectedId} id={selectedId} location={location} /> : null}
      placeholder={{ icon: 'school-outline', title: t('education.choose_module') }}
    />
  );
}
