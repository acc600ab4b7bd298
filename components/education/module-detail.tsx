import { mayEditModule } from '@bellwether/contract/education/rules';
import type { Location } from '@bellwether/contract/locations/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Attachments, useAttachments } from '@/components/files/attachments';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Loaded } from '@/components/ui/loaded';
import { Screen, Section } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/use-me';
import { useSheet } from '@/hooks/use-sheet';
import { describeProblem } from '@/src/i18n';
import { showFailure } from '@/src/utils/toast';
import { ModuleSheet } from './module-sheet';
import { StandingActions } from './standing-actions';
import { StandingFacts } from './standing-facts';
import { StandingList } from './standing-list';
import { describeTerms, STATUSES } from './standing-words';
import { useTraining, type Training } from './use-training';

export function ModuleDetail({ id, location }: { id: string; location: Location }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const query = useTraining(location);
  useAttachments('training_module', id);
  const editor = useSheet();

  function renderModule({ modules, people, own, standingOf }: Training): ReactElement {
    const module = modules.find((each) => each.id === id);
    if (!module)
      return <EmptyState icon="alert-circle-outline" title={describeProblem({ code: 'not_found' })} />;
    const mayEdit = mayEditModule(me, module);
    const team = people
      .filter((person) => person !== own)
      .map((person) => standingOf(person, module))
      .sort((first, second) => STATUSES[second.status].urgency - STATUSES[first.status].urgency);
    return (
      <Screen
        title={module.title}
        subtitle={`${describeTerms(module, t)} · ${module.locationId ? location.name : t('education.whole_company')}`}
        actions={
          mayEdit && <IconButton icon="create-outline" label={t('education.edit')} onPress={editor.open} />
        }
      >
        {module.description ? <Text selectable>{module.description}</Text> : null}
        {module.linkUrl ? (
          <Button
            kind="secondary"
            icon="open-outline"
            label={t('education.open_link')}
            onPress={() => void Linking.openURL(module.linkUrl).catch(showFailure)}
          />
        ) : null}
        {own && (
          <>
            <StandingFacts standing={standingOf(own, module)} />
            <StandingActions standing={standingOf(own, module)} />
          </>
        )}
        <Attachments
          ownerType="training_module"
          ownerId={id}
          locationId={location.id}
          mayAttach={mayEdit}
          mayManage={mayEdit}
        />
        {team.length > 0 && (
          <Section title={t('education.team')}>
            <StandingList sharing="module" standings={team} />
          </Section>
        )}
        {editor.isOpen && <ModuleSheet location={location} module={module} onClose={editor.close} />}
      </Screen>
    );
  }

  return (
    <Loaded query={query} isInset>
      {renderModule}
    </Loaded>
  );
}
