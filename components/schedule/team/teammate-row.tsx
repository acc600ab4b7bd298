import { saveJobs } from '@bellwether/contract/schedule/routes';
import { isSameJob } from '@bellwether/contract/schedule/rules';
import { JobName, Jobs, type Teammate } from '@bellwether/contract/schedule/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Avatar } from '@/components/ui/avatar';
import { ChoicesField } from '@/components/ui/fields/choice-field';
import { TextField } from '@/components/ui/fields/text-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useScheduleWords } from '@/hooks/use-schedule-words';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSheet } from '@/hooks/use-sheet';
import { useWrite } from '@/hooks/use-write';

const JobsAndAnother = Jobs.extend({
  another: z
    .string()
    .trim()
    .transform((job) => job || undefined)
    .pipe(JobName.optional()),
});

interface Props {
  person: Teammate;
  membershipId: string;
  knownJobs: string[];
}

function JobsSheet({
  person,
  membershipId,
  knownJobs,
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const write = useWrite(saveJobs);
  const form = useSchemaForm({
    schema: JobsAndAnother,
    defaults: {
      jobs: knownJobs.filter((known) => person.jobs.some((job) => isSameJob(job, known))),
      another: '',
    },
    save: ({ jobs, another }) =>
      write.send({ id: membershipId, jobs: another ? [...jobs, another] : jobs }).then(onClose),
  });
  return (
    <FormSheet form={form} title={person.name} onClose={onClose}>
      <ChoicesField
        label={t('schedule.team.jobs')}
        hint={t('schedule.team.jobs_hint')}
        options={knownJobs.map((job) => ({ value: job, label: words.job(job) }))}
        {...form.field('jobs')}
      />
      <TextField label={t('schedule.team.another_job')} {...form.field('another')} />
    </FormSheet>
  );
}

export function TeammateRow(props: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useScheduleWords();
  const sheet = useSheet();
  const { person } = props;
  const times = person.unavailable.map(
    (hours) => `${format.weekday(hours.weekday, 'short')} (${words.weeklyHours(hours)})`,
  );
  return (
    <>
      <Row
        hasChevron
        leading={<Avatar {...person} />}
        title={person.name}
        detail={person.jobs.map(words.job).join(', ') || t('schedule.team.any_job')}
        onPress={sheet.open}
      >
        {times.length > 0 && (
          <Text variant="detail" tone="warning">
            {t('schedule.team.unavailable', { times: times.join(', ') })}
          </Text>
        )}
      </Row>
      {sheet.isOpen && <JobsSheet {...props} onClose={sheet.close} />}
    </>
  );
}
