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
  return (
    <Row
      {...row}
      title={module.title}
      detail={describeTerms(module, t)}
      trailing={own && <StatusBadge status={standingOf(own, module).status} />}
    >
      {people.some((person) => person !== own) && (
        <Text variant="detail">
          {t('education.team_done', { done: trained.length, total: people.length })}
        </Text>
      )}
    </Row>
  );
}
