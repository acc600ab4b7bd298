import type { AuditLog } from '@bellwether/contract/audit/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { sharedWording } from '@/src/i18n';
import { describeChanges } from './describe-changes';

export function AuditRow({ entry }: { entry: AuditLog }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { userId, locationId, subject, action, at, names } = entry;
  const sentence = `${userId ? names[userId] : t('common.app_name')} ${sharedWording(`audit.${action}`)}`;
  const context = [
    subject && (names[subject] ?? subject),
    locationId && names[locationId],
    format.instant(at),
  ];
  const changes = describeChanges(entry, t, format);
  return (
    <Row title={sentence} detail={[...new Set(context)].filter(Boolean).join(' · ')}>
      {changes.length > 0 && (
        <Text selectable variant="detail" tone="plain">
          {changes.join(' · ')}
        </Text>
      )}
    </Row>
  );
}
