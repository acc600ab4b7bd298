import type { Source } from '@bellwether/contract/sources/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { Row, RowGroup } from '@/components/ui/row';
import type { ExportOrigin } from '@/hooks/use-import';
import { useMe } from '@/hooks/use-me';
import { useSheet } from '@/hooks/use-sheet';
import { pickDocuments } from '@/src/services/pick-files';
import { PullSheet } from './pull-sheet';
import { PushSheet } from './push-sheet';

interface Props {
  source: Source;
  onReview: (origin: ExportOrigin) => void;
}

export function WaysIn({ source, onReview }: Props): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useMe();
  const pull = useSheet();
  const push = useSheet();
  const on = <Badge tone="good" label={t('sources.on')} />;

  async function handlePick(): Promise<void> {
    const [file] = await pickDocuments();
    if (file) onReview(file);
  }

  return (
    <>
      <RowGroup>
        <Row
          hasChevron
          icon="cloud-upload"
          title={t('sources.upload.one')}
          detail={t('sources.upload.one_detail')}
          onPress={() => void handlePick()}
        />
        {(isAdmin || source.isPulled) && (
          <Row
            hasChevron={isAdmin}
            icon="sync"
            title={t('sources.pull.title')}
            detail={source.url ? source.url.split(/[/?#]/)[2] : t('sources.pull.detail')}
            trailing={source.isPulled && on}
            onPress={isAdmin ? pull.open : undefined}
          />
        )}
        {source.isPulled && (
          <Row
            hasChevron
            icon="eye"
            title={t('sources.pull.preview')}
            detail={t('sources.pull.preview_detail')}
            onPress={() => onReview('pull')}
          />
        )}
        <Row
          hasChevron
          icon="code-slash"
          title={t('sources.push.title')}
          detail={t('sources.push.detail')}
          trailing={source.hasPushToken && on}
          onPress={push.open}
        />
      </RowGroup>
      {pull.isOpen && <PullSheet source={source} onSaved={() => onReview('pull')} onClose={pull.close} />}
      {push.isOpen && <PushSheet source={source} onClose={push.close} />}
    </>
  );
}
