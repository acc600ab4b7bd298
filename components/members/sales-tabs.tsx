import { countMembers } from '@bellwether/contract/members/routes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipTabs } from '@/components/ui/chips';
import { useFormat } from '@/hooks/use-format';
import { useCan } from '@/hooks/use-me';
import { useNavigation } from '@/hooks/use-navigation';
import { useRead } from '@/hooks/use-read';

const SECTIONS = ['lapsed', 'frozen', 'goals', 'active', 'contacts'] as const;
export type SalesSection = (typeof SECTIONS)[number];

export function SalesTabs({
  locationId,
  section,
}: {
  locationId: string;
  section: SalesSection;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const seesMembers = useCan('members.view');
  const seesGoals = useCan('goals.view');
  const counts: Partial<Record<SalesSection, number>> =
    useRead(countMembers, { locationId }, { enabled: seesMembers }).data ?? {};

  const options = SECTIONS.filter((value) => (value === 'goals' ? seesGoals : seesMembers)).map((value) => {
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
