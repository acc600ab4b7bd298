import { listLapses } from '@bellwether/contract/recoveries/routes';
import type { Lapse, RecoveryFigure } from '@bellwether/contract/recoveries/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { EmptyState } from '@/components/ui/empty-state';
import { Loaded } from '@/components/ui/loaded';
import { ShowMore } from '@/components/ui/paged-list';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useNavigation } from '@/hooks/use-navigation';
import { usePages } from '@/hooks/use-read';

/** A figure of the whole report, or of the location or staff member that is named. */
export interface LapseChoice {
  figure: RecoveryFigure;
  name?: string;
  locationId?: string;
  staffId?: string;
}

function LapseRow({ lapse }: { lapse: Lapse }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { memberId, memberName, staffName, lapsedOn, firstContactOn, rebookedOn, cameBackOn, cancelledOn } =
    lapse;
  const story = [
    t('recoveries.story.lapsed', { day: format.day(lapsedOn) }),
    firstContactOn
      ? t('recoveries.story.contacted', { day: format.day(firstContactOn) })
      : t('recoveries.story.no_contact'),
    rebookedOn && t('recoveries.story.rebooked', { day: format.day(rebookedOn) }),
    staffName,
  ];
  const endedOn = cameBackOn ?? cancelledOn;
  return (
    <Row
      hasChevron
      title={memberName}
      detail={story.filter(Boolean).join(' · ')}
      leading={<Avatar name={memberName} />}
      onPress={() => navigation.navigate('Member', { id: memberId })}
    >
      {endedOn !== null && (
        <Text variant="detail" tone={cameBackOn ? 'good' : 'bad'}>
          {t(`recoveries.story.${cameBackOn ? 'came_back' : 'cancelled'}`, { day: format.day(endedOn) })}
        </Text>
      )}
    </Row>
  );
}

export function LapsesSheet({
  name,
  onClose,
  ...query
}: LapseChoice & { month: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const lapses = usePages(listLapses, query);
  return (
    <Sheet
      isFlush
      title={[t(`recoveries.figures.${query.figure}`), name].filter(Boolean).join(' · ')}
      subtitle={t(`recoveries.rules.${query.figure}`)}
      onClose={onClose}
    >
      <Loaded query={lapses} isInset>
        {(items) =>
          items.length === 0 ? (
            <EmptyState icon="people-outline" title={t('members.empty')} />
          ) : (
            items.map((lapse) => <LapseRow key={lapse.id} lapse={lapse} />)
          )
        }
      </Loaded>
      <ShowMore pages={lapses} />
    </Sheet>
  );
}
