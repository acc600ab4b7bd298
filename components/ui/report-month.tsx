import type { Input, Route } from '@bellwether/contract/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownload } from '@/hooks/use-files';
import { IconButton } from './icon-button';
import { MonthPicker } from './period-picker';
import { Inline } from './stack';

interface Props<R extends Route> {
  /** Starts the exported file's name. */
  name: string;
  exportRoute: R;
  input: NoInfer<Input<R>> & { month: string };
  onChange: (month: string) => void;
}

/** A monthly report's month picker, with the button that exports that month. */
export function ReportMonth<R extends Route>({ name, exportRoute, input, onChange }: Props<R>): ReactElement {
  const { t } = useTranslation();
  const { openExport, isPending } = useDownload();
  return (
    <Inline>
      <MonthPicker value={input.month} onChange={onChange} />
      <IconButton
        icon="download-outline"
        label={t('common.export_csv')}
        disabled={isPending}
        onPress={() => openExport(exportRoute, input, `${name}-${input.month}.csv`)}
      />
    </Inline>
  );
}
