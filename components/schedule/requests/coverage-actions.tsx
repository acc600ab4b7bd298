import {
  approveCoverage,
  cancelCoverage,
  claimCoverage,
  denyCoverage,
  withdrawClaim,
} from '@bellwether/contract/schedule/request-routes';
import type { Shift } from '@bellwether/contract/schedule/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Inline } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import { useCan, useMe } from '@/hooks/use-me';
import { WhyNotMine } from '../why-not-mine';
import { CoverList } from './cover-list';

const STEPS = {
  claim: claimCoverage,
  withdraw: withdrawClaim,
  cancel: cancelCoverage,
  approve: approveCoverage,
  deny: denyCoverage,
};

/** The steps that this person can take on a shift's coverage request, if it has one. */
export function CoverageActions({
  shift,
  onDone,
}: {
  shift: Shift;
  onDone?: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const me = useMe();
  const canApprove = useCan('schedule.approve', shift.locationId);
  const canRequest = useCan('schedule.request', shift.locationId);
  const [isChoosing, setIsChoosing] = useState(false);
  const { coverage } = shift;
  if (!coverage || shift.hasEnded) return null;

  const isOwn = coverage.requesterId === me.id;
  const step = (name: keyof typeof STEPS): ReactElement => (
    <WriteButton
      key={name}
      grow
      kind={name === 'claim' || name === 'approve' ? 'secondary' : 'danger'}
      label={t(`schedule.coverage.steps.${name}`)}
      route={STEPS[name]}
      input={{ id: coverage.id }}
      confirmation={t(
        name === 'claim' && canApprove ? 'schedule.shift.picked_up' : `schedule.coverage.done.${name}`,
      )}
      onDone={onDone}
    />
  );

  if (coverage.cover) {
    const isClaimer = coverage.cover.id === me.id;
    return (
      <>
        <Text variant="control">
          {isClaimer
            ? t('schedule.coverage.you_offered')
            : t('schedule.coverage.offered', { name: coverage.cover.name })}
        </Text>
        {canApprove && <Inline>{[step('deny'), step('approve')]}</Inline>}
        {isClaimer && canRequest && <Inline>{step('withdraw')}</Inline>}
      </>
    );
  }

  const showsCovers = canApprove && (coverage.isSickCall || isChoosing);
  const buttons = [
    canRequest && isOwn && step('cancel'),
    canRequest && !isOwn && !shift.obstacle && step('claim'),
    canApprove && !showsCovers && (
      <Button
        key="find"
        grow
        kind="secondary"
        label={t('schedule.coverage.find')}
        onPress={() => setIsChoosing(true)}
      />
    ),
  ].filter(Boolean);
  return (
    <>
      {!isOwn && !canApprove && <WhyNotMine shift={shift} />}
      {showsCovers && <CoverList requestId={coverage.id} onDone={onDone} />}
      {buttons.length > 0 && <Inline>{buttons}</Inline>}
    </>
  );
}
