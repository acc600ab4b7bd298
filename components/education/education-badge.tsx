import type { Location } from '@bellwether/contract/locations/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { WaitingRequestsBadge } from '@/components/access-requests/access-request-list';
import { Badge } from '@/components/ui/badge';
import { Stack } from '@/components/ui/stack';
import { useCan, useCurrentLocation } from '@/hooks/use-me';
import { useTraining } from './use-training';

function TrainingBadge({ location }: { location: Location }): ReactElement | null {
  const { t } = useTranslation();
  const { waiting = [], expiring = [] } = useTraining(location).data ?? {};
  if (waiting.length > 0)
    return <Badge label={t('education.to_confirm', { count: waiting.length })} tone="accent" />;
  const count = expiring.filter(({ isOwn, waiting: renewal }) => isOwn && !renewal).length;
  return count > 0 ? <Badge label={t('education.to_renew', { count })} tone="warning" /> : null;
}

export function EducationBadge(): ReactElement {
  const location = useCurrentLocation();
  const seesTraining = useCan('training.view');
  const approvesAccess = useCan('access_requests.approve');
  return (
    <Stack gap="hair" style={styles.badges}>
      {seesTraining && location && <TrainingBadge location={location} />}
      {approvesAccess && <WaitingRequestsBadge />}
    </Stack>
  );
}

const styles = StyleSheet.create({ badges: { alignItems: 'flex-end' } });
