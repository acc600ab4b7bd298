import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { Upload } from '@/hooks/use-export-upload';
import { useSheet } from '@/hooks/use-sheet';
import { describeProblem } from '@/src/i18n';
import { ImportSheet } from './import-history';
import { ImportProgress } from './import-progress';
import { describeRows, joinWords } from './source-words';

export function UploadRow({ file: { name }, state }: Upload): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  switch (state.step) {
    case 'imported':
      return (
        <>
          <Row
            hasChevron
            title={name}
            detail={joinWords(t('sources.upload.imported'), describeRows(t, state.result))}
            leading={<Icon name="checkmark-circle" tone="good" size={22} />}
            onPress={sheet.open}
          />
          {sheet.isOpen && <ImportSheet id={state.result.id} title={name} onClose={sheet.close} />}
        </>
      );
    case 'failed':
      return (
        <Row title={name} leading={<Icon name="alert-circle" tone="bad" size={22} />}>
          <Text role="alert" variant="detail" tone="bad">
            {describeProblem(state.problem)}
          </Text>
        </Row>
      );
    case 'working':
      return (
        <Row title={name} icon="document-text">
          <ImportProgress sourceId={state.sourceId} sentShare={state.sentShare} />
        </Row>
      );
    default:
      return (
        <Row
          title={name}
          detail={t(state.step === 'left_out' ? 'sources.upload.left_out' : 'sources.upload.waiting')}
          leading={<Icon name="document-text" tone="muted" size={22} />}
        />
      );
  }
}
