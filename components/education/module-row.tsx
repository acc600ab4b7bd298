import { validityOf } from '@bellwether/contract/education/rules';
import type { TrainingModule } from '@bellwether/contract/education/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { StatusBadge } from './standing-facts';
import { describeTerms } from './standing-words';
import type { Training } from './use-training';

interface Props {
  module: TrainingModule;
  training: Training;
  isSelected: boolean;
  onPress: () => void;
}

export function ModuleRow({ module, training: { people, own, standingOf }, ...row }: Props): ReactElement {
  const { t } = useTranslation();
  const trained = people
    .map((person) => standingOf(person, module))
    .filter(({ confirmed, today }) => confirmed && validityOf(confirmed, today) !== 'expired');
  const seesTeam = people.some((person) => person !== own);
  const status = own && standingOf(own, module).status;
  // Beside the team's figures, one's own "Done" would read as the team's.
  const showsStatus = status && !(seesTeam && status === 'done');
  return (
    <Row
      {...row}
      hasChevron
      title={module.title}
      detail={describeTerms(module, t)}
      trailing={showsStatus && <StatusBadge status={status} />}
    >
      {seesTeam && (
        <Text variant="detail">
          {t('education.team_done', { done: trained.length, total: people.length })}
        </Text>
      )}
    </Row>
  );
}
