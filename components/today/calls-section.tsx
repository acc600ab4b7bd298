import type { Location } from '@bellwether/contract/locations/schemas';
import type { Call, DayOfCalls } from '@bellwether/contract/today/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { ChipTabs } from '@/components/ui/chips';
import { IconButton } from '@/components/ui/icon-button';
import { Loaded } from '@/components/ui/loaded';
import { ShowMore } from '@/components/ui/paged-list';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row, RowGroup } from '@/components/ui/row';
import { Section } from '@/components/ui/screen';
import { Inline, Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { CallList, Day } from '@/hooks/use-day';
import { useCan, useMe } from '@/hooks/use-me';
import { useMemberWords } from '@/hooks/use-member-words';
import { useSheet } from '@/hooks/use-sheet';
import { REASON_LOOKS, useWhyCall } from './call-reason';
import { CallSettingsSheet } from './call-settings-sheet';

/** Which list of calls shows, and which of its calls is open. */
export interface CallChoice {
  list: CallList;
  selectedId: string | undefined;
  onChooseList: (list: CallList) => void;
  onSelect: (call: Call) => void;
}

function Progress({ callers }: Pick<DayOfCalls, 'callers'>): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <Card>
      {callers.map(({ id, name, made, dealt }) => (
        <Stack key={id} gap="hair">
          <Inline>
            <Stack grow>
              <Text variant="control">{id === me.id ? t('today.calls.you') : name}</Text>
            </Stack>
            <Text variant="detail">{t('today.calls.progress', { made, dealt })}</Text>
          </Inline>
          <ProgressBar label={name} share={made / dealt} tone={made === dealt ? 'good' : 'accent'} />
        </Stack>
      ))}
    </Card>
  );
}

interface Props extends CallChoice, Pick<DayOfCalls, 'callers' | 'poolSize'> {
  day: Day;
  location: Location;
}

export function CallsSection({
  day,
  callers,
  poolSize,
  location,
  list,
  selectedId,
  onChooseList,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const words = useMemberWords();
  const whyCall = useWhyCall(location.today);
  const maySetUp = useCan('contacts.manage');
  const settings = useSheet();
  const whyNone =
    list === 'pool' ? 'pool_empty' : callers.some(({ id }) => id === me.id) ? 'all_made' : 'none_dealt';

  const rows =
    day.calls[list].length === 0 ? (
      <Text tone="muted">{t(`today.calls.${whyNone}`)}</Text>
    ) : (
      <RowGroup>
        {day.calls[list].map((call) => (
          <Row
            key={call.id}
            hasChevron
            title={call.name}
            detail={[call.plan, words.dues(call, location.currency)].filter(Boolean).join(' · ')}
            leading={<Avatar name={call.name} />}
            isSelected={call.id === selectedId}
            onPress={() => onSelect(call)}
          >
            <Text variant="detail" tone={REASON_LOOKS[call.reason].tone}>
              {whyCall(call)}
            </Text>
          </Row>
        ))}
      </RowGroup>
    );

  return (
    <Section
      title={t('today.calls.title')}
      action={
        maySetUp && (
          <IconButton icon="options-outline" label={t('today.settings.title')} onPress={settings.open} />
        )
      }
    >
      {callers.length > 0 && <Progress callers={callers} />}
      <ChipTabs
        options={[
          { value: 'mine', label: t('today.calls.mine', { count: day.calls.mine.length }) },
          { value: 'pool', label: t('today.calls.pool', { count: poolSize }) },
        ]}
        value={list}
        onChange={onChooseList}
      />
      {list === 'mine' ? rows : <Loaded query={day.poolPages}>{() => rows}</Loaded>}
      {list === 'pool' && <ShowMore pages={day.poolPages} />}
      <Text variant="detail">{t('today.calls.rule')}</Text>
      {settings.isOpen && <CallSettingsSheet locationId={location.id} onClose={settings.close} />}
    </Section>
  );
}
