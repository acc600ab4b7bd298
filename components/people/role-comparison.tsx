import type { RoleDefault } from '@bellwether/contract/people/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Inline } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { byArea } from './permission-areas';

/** What each role may do, side by side. */
export function RoleComparison({ roles }: { roles: RoleDefault[] }): ReactElement[] {
  const { t } = useTranslation();
  return byArea().map(({ area, permissions }) => (
    <Card key={area}>
      <Inline>
        <Text variant="row" style={styles.label}>
          {t(`people.areas.${area}`)}
        </Text>
        {roles.map(({ role }) => (
          <View key={role} style={styles.mark}>
            <Text variant="detail">{t(`common.roles.${role}`)}</Text>
          </View>
        ))}
      </Inline>
      {permissions.map((permission) => (
        <Inline key={permission}>
          <Text tone="muted" style={styles.label}>
            {t(`permissions.${permission}`)}
          </Text>
          {roles.map(({ role, permissions: held }) => {
            const isHeld = held.includes(permission);
            const label = t(isHeld ? 'people.role_may' : 'people.role_may_not', {
              role: t(`common.roles.${role}`),
            });
            return (
              <View key={role} accessible role="img" aria-label={label} style={styles.mark}>
                <Icon name={isHeld ? 'checkmark' : 'remove'} tone={isHeld ? 'good' : 'muted'} />
              </View>
            );
          })}
        </Inline>
      ))}
    </Card>
  ));
}

const styles = StyleSheet.create({ label: { flex: 1 }, mark: { width: 66, alignItems: 'center' } });
