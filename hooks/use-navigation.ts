import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation as useUntypedNavigation, useRoute } from '@react-navigation/native';
import type { ScreenName, ScreenParams } from '@/src/navigation';
import { useIsWide } from './use-is-wide';

type Navigation<Name extends ScreenName> = BottomTabNavigationProp<Pick<ScreenParams, ScreenName>, Name>;

export function useNavigation<Name extends ScreenName = ScreenName>(): Navigation<Name> {
  return useUntypedNavigation() as unknown as Navigation<Name>;
}

const NO_PARAMS = {};

export function useParams<Name extends ScreenName>(): Partial<NonNullable<ScreenParams[Name]>> {
  return useRoute().params ?? NO_PARAMS;
}

interface Selection {
  selectedId: string | undefined;
  select: (id: string) => void;
  /** Leaves the list showing, as after the record is removed. */
  deselect: () => void;
}

/** Which record a list has open: beside the list on a tablet, and as the `detail` screen on a phone. */
export function useSelection(detail: ScreenName): Selection {
  const navigation = useUntypedNavigation() as unknown as BottomTabNavigationProp<
    Record<string, { id?: string }>
  >;
  const { id } = useParams() as { id?: string };
  const { name } = useRoute();
  const isWide = useIsWide();
  return {
    selectedId: id,
    select: (chosen) =>
      isWide ? navigation.setParams({ id: chosen }) : navigation.navigate<string>(detail, { id: chosen }),
    deselect: () =>
      name === detail && navigation.canGoBack()
        ? navigation.goBack()
        : navigation.setParams({ id: undefined }),
  };
}
