import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/ui/row';
import { useMe } from '@/hooks/use-me';
import { useNavigation } from '@/hooks/use-navigation';
import { useAllowedScreens } from '@/hooks/use-screens';
import type { ScreenName } from '@/src/navigation';

/** The screens that list themselves under `parent`, as far as this person may open them. */
export function Menu({ parent }: { parent: ScreenName }): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useMe();
  const rows = useAllowedScreens()
    .flatMap(({ menu, name, title, parent: listedIn }) =>
      menu && listedIn === parent ? [{ ...menu, name, title, group: Math.floor(menu.order / 100) }] : [],
    )
    .filter((row) => !(isAdmin && row.isNotForAdmins))
    .sort((first, second) => first.order - second.order);

  return [...new Set(rows.map((row) => row.group))].map((group) => (
    <RowGroup key={group}>
      {rows
        .filter((row) => row.group === group)
        .map(({ name, title, icon, detail, Badge }) => (
          <Row
            key={name}
            hasChevron
            icon={icon}
            title={t(title)}
            detail={t(detail)}
            trailing={Badge && <Badge />}
            onPress={() => navigation.dispatch(CommonActions.navigate(name))}
          />
        ))}
    </RowGroup>
  ));
}
