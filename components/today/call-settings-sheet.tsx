import { getTeam } from '@bellwether/contract/schedule/routes';
import { distinctJobs, STANDARD_JOBS } from '@bellwether/contract/schedule/rules';
import { getCallSettings, saveCallSettings } from '@bellwether/contract/today/routes';
import { CallSettings } from '@bellwether/contract/today/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoicesField } from '@/components/ui/fields/choice-field';
import { NumberField } from '@/components/ui/fields/number-field';
import { TextField } from '@/components/ui/fields/text-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { Loaded } from '@/components/ui/loaded';
import { Sheet } from '@/components/ui/sheet';
import { useCan } from '@/hooks/use-me';
import { useOutreachWording } from '@/hooks/use-outreach-wording';
import { useRead } from '@/hooks/use-read';
import { useScheduleWords } from '@/hooks/use-schedule-words';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWrite } from '@/hooks/use-write';

interface FormProps {
  settings: CallSettings;
  jobs: string[];
  onClose: () => void;
}

function SettingsForm({ settings, jobs, onClose }: FormProps): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const save = useWrite(saveCallSettings);
  const form = useSchemaForm({
    schema: CallSettings,
    defaults: settings,
    save: (valid) => save.send(valid).then(onClose),
  });
  // Wording that is left untouched stays the standard one, which follows the sender's language.
  const wording = useOutreachWording(form.values);
  return (
    <FormSheet form={form} title={t('today.settings.title')} onClose={onClose}>
      <ChoicesField
        label={t('today.settings.jobs')}
        options={distinctJobs([...settings.callingJobs, ...jobs]).map((job) => ({
          value: job,
          label: words.job(job),
        }))}
        {...form.field('callingJobs')}
      />
      <NumberField
        label={t('today.settings.calls_each')}
        hint={t('today.settings.calls_each_hint')}
        {...form.field('callsEach')}
      />
      <TextField
        multiline
        label={t('today.settings.sms_text')}
        hint={t('today.settings.wording_hint')}
        {...form.field('smsText')}
        value={wording.smsText}
      />
      <TextField
        label={t('today.settings.email_subject')}
        {...form.field('emailSubject')}
        value={wording.emailSubject}
      />
      <TextField
        multiline
        numberOfLines={7}
        label={t('today.settings.email_text')}
        {...form.field('emailText')}
        value={wording.emailText}
      />
    </FormSheet>
  );
}

export function CallSettingsSheet({
  locationId,
  onClose,
}: {
  locationId: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const settings = useRead(getCallSettings, { locationId });
  const team = useRead(getTeam, { locationId }, { enabled: useCan('schedule.edit') }).data;
  return settings.data ? (
    <SettingsForm
      settings={settings.data}
      jobs={team?.jobs ?? Object.values(STANDARD_JOBS)}
      onClose={onClose}
    />
  ) : (
    <Sheet title={t('today.settings.title')} onClose={onClose}>
      <Loaded query={settings}>{() => null}</Loaded>
    </Sheet>
  );
}
