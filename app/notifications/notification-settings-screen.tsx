import {
  getNotificationSettings,
  updateNotificationSettings,
} from '@bellwether/contract/notifications/routes';
import { NotificationCategory, type NotificationSettings } from '@bellwether/contract/notifications/schemas';
import { can } from '@bellwether/contract/permissions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionBanner } from '@/components/notifications/permission-banner';
import { QuietHoursRow } from '@/components/notifications/quiet-hours';
import { Card } from '@/components/ui/card';
import { SwitchField } from '@/components/ui/fields/switch-field';
import { Loaded } from '@/components/ui/loaded';
import { Screen, Section } from '@/components/ui/screen';
import { useMe } from '@/hooks/use-me';
import { useRead } from '@/hooks/use-read';
import { useWrite } from '@/hooks/use-write';
import { showFailure } from '@/src/utils/toast';

interface Props {
  settings: NotificationSettings;
  onChange: (changes: Partial<NotificationSettings>) => void;
}

function Switches({
  settings: { mutedCategories, wantsMail, wantsMondayMail, quietHours },
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <>
      <QuietHoursRow quietHours={quietHours} />
      <Card>
        <SwitchField
          label={t('notifications.mail')}
          hint={t('notifications.mail_hint', { email: me.email })}
          value={wantsMail}
          onChange={(isOn) => onChange({ wantsMail: isOn })}
        />
        {can(me, 'reports.view') && (
          <SwitchField
            label={t('notifications.monday_mail')}
            hint={t('notifications.monday_mail_hint')}
            value={wantsMondayMail}
            onChange={(isOn) => onChange({ wantsMondayMail: isOn })}
          />
        )}
      </Card>
      <Section title={t('notifications.alert_me')}>
        <Card>
          {NotificationCategory.options.map((category) => (
            <SwitchField
              key={category}
              label={t(`notifications.categories.${category}`)}
              value={!mutedCategories.includes(category)}
              onChange={(isOn) =>
                onChange({
                  mutedCategories: isOn
                    ? mutedCategories.filter((other) => other !== category)
                    : [...mutedCategories, category],
                })
              }
            />
          ))}
        </Card>
      </Section>
    </>
  );
}

export default function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const saved = useRead(getNotificationSettings, {});
  const update = useWrite(updateNotificationSettings);
  // A switch moves at once, and the next one builds on it, however slow the connection.
  const [unsaved, setUnsaved] = useState<Partial<NotificationSettings>>();

  async function save(changes: Partial<NotificationSettings>): Promise<void> {
    setUnsaved(changes);
    await update.send(changes).then(() => saved.refetch(), showFailure);
    setUnsaved((latest) => (latest === changes ? undefined : latest));
  }

  return (
    <Screen title={t('notifications.settings')} subtitle={t('notifications.settings_hint')}>
      <PermissionBanner about="everything" />
      <Loaded query={saved}>
        {(settings) => (
          <Switches
            settings={{ ...settings, ...unsaved }}
            onChange={(changes) => void save({ ...unsaved, ...changes })}
          />
        )}
      </Loaded>
    </Screen>
  );
}
