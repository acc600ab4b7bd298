import { updateNotificationSettings } from '@bellwether/contract/notifications/routes';
import { QuietHours } from '@bellwether/contract/notifications/schemas';
import { getCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { MomentField } from '@/components/ui/fields/moment-field';
import { SelectField } from '@/components/ui/fields/select-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { Row, RowGroup } from '@/components/ui/row';
import { Inline } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSheet } from '@/hooks/use-sheet';
import { useWrite } from '@/hooks/use-write';

interface Props {
  quietHours: QuietHours | null;
}

function QuietHoursSheet({ quietHours, onClose }: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { isAdmin, grants, locations } = useMe();
  const update = useWrite(updateNotificationSettings);
  const deviceZone = getCalendars()[0].timeZone ?? 'UTC';
  const form = useSchemaForm({
    schema: QuietHours,
    defaults: quietHours ?? { from: '22:00', until: '07:00', timezone: deviceZone },
    save: (hours) => update.send({ quietHours: hours }).then(onClose),
  });
  const zones = new Set([deviceZone, ...locations.map(({ timezone }) => timezone), form.values.timezone]);

  return (
    <FormSheet
      form={form}
      title={t('notifications.quiet_hours')}
      subtitle={t('notifications.quiet_hint')}
      onClose={onClose}
    >
      <Inline>
        <MomentField grow mode="time" label={t('notifications.quiet_from')} {...form.field('from')} />
        <MomentField grow mode="time" label={t('notifications.quiet_until')} {...form.field('until')} />
      </Inline>
      {zones.size > 1 && (
        <SelectField
          label={t('locations.timezone')}
          options={[...zones].map((zone) => ({ value: zone, label: format.timeZone(zone) }))}
          {...form.field('timezone')}
        />
      )}
      {(isAdmin || grants.some(({ role }) => role === 'manager')) && (
        <Text variant="detail">{t('notifications.quiet_manager_hint')}</Text>
      )}
      {quietHours && (
        <Button
          kind="secondary"
          label={t('notifications.quiet_turn_off')}
          onPress={() => update.run({ quietHours: null }, onClose)}
        />
      )}
    </FormSheet>
  );
}

export function QuietHoursRow({ quietHours }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const sheet = useSheet();
  return (
    <RowGroup>
      <Row
        hasChevron
        icon="moon"
        title={t('notifications.quiet_hours')}
        detail={
          quietHours
            ? `${format.time(quietHours.from)} – ${format.time(quietHours.until)}`
            : t('notifications.quiet_off')
        }
        onPress={sheet.open}
      />
      {sheet.isOpen && <QuietHoursSheet quietHours={quietHours} onClose={sheet.close} />}
    </RowGroup>
  );
}
