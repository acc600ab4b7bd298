import { shiftDay } from '@bellwether/contract/days';
import type { Location } from '@bellwether/contract/locations/schemas';
import type { Dues, FrozenReturns } from '@bellwether/contract/members/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '@/components/ui/bar-chart';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useMemberWords } from '@/hooks/use-member-words';
import { useScheduleWords } from '@/hooks/use-schedule-words';
import { PlansButton } from './plans-button';

interface Props extends FrozenReturns {
  location: Location;
  chosenWeek: string | undefined;
  onChoose: (weekStart: string | undefined) => void;
}

export function FrozenReturnsChart({ weeks, location, chosenWeek, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useMemberWords();
  const { days } = useScheduleWords();
  const chosen = weeks.find(({ weekStart }) => weekStart === chosenWeek);
  const inBrief = ({ monthlyDues, otherDues }: Dues): string =>
    format.money(Math.round(monthlyDues || otherDues), location.currency) +
    (monthlyDues && otherDues ? '+' : '');

  return (
    <Card>
      <Text role="heading" aria-level={2} variant="row">
        {t('members.returns.title')}
      </Text>
      <BarChart
        height={40}
        series={[{ name: t('members.returns.members'), tone: 'accent' }]}
        bars={weeks.map((week) => ({
          id: week.weekStart,
          label: format.day(week.weekStart),
          caption: inBrief(week),
          values: [week.members],
        }))}
        selectedId={chosenWeek}
        onSelect={(weekStart) => onChoose(weekStart === chosenWeek ? undefined : weekStart)}
      />
      <Text variant="detail" aria-live="polite">
        {chosen
          ? t('members.returns.chosen', {
              days: days(chosen.weekStart, shiftDay(chosen.weekStart, 6)),
              dues: words.sumOfDues(chosen, location.currency),
            })
          : t('members.returns.rule')}
      </Text>
      <PlansButton location={location} isHidden={weeks.every(({ otherDues }) => otherDues === 0)} />
    </Card>
  );
}
