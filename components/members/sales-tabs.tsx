import { countMembers } from '@bellwether/contract/members/routes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipTabs } from '@/components/ui/chips';
import { useFormat } from '@/hooks/use-format';
import { useCan } from '@/hooks/use-me';
import { useNavigation } from '@/hooks/use-navigation';
import { useRead } from '@/hooks/use-read';

const SECTIONS = [
  'lapsed',
  'never_contacted',
  'frozen',
  'slipping',
  'goals',
  'recoveries',
  'active',
  'contacts',
] as const;
export type SalesSection = (typeof SECTIONS)[number];

export function SalesTabs({
  locationId,
  section,
}: {
  /** None under "All locations". */
  locationId: string | undefined;
  section: SalesSection;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const seesMembers = useCan('members.view');
  const isOffered: Partial<Record<SalesSection, boolean>> = {
    goals: useCan('goals.view'),
    recoveries: useCan('reports.view'),
    // "Needs attention" leads there.
    never_contacted: section === 'never_contacted',
  };
  const counts: Partial<Record<SalesSection, number>> =
    useRead(
      countMembers,
      { locationId: locationId ?? '' },
      { enabled: seesMembers && locationId !== undefined },
    ).data ?? {};

  const options = SECTIONS.filter((value) => isOffered[value] ?? seesMembers).map((value) => {
    const [name, count] = [t(`members.sections.${value}`), counts[value]];
    return { value, label: count === undefined ? name : `${name} ${format.number(count)}` };
  });
  return (
    <ChipTabs
      options={options}
      value={section}
      onChange={(chosen) => navigation.navigate('Sales', { section: chosen })}
    />
  );
}
