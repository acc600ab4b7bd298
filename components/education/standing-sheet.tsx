import type { ReactElement } from 'react';
import { Sheet } from '@/components/ui/sheet';
import { StandingActions } from './standing-actions';
import { StandingFacts } from './standing-facts';
import type { Standing } from './use-training';

export function StandingSheet({
  standing,
  onClose,
}: {
  standing: Standing;
  onClose: () => void;
}): ReactElement {
  return (
    <Sheet
      title={standing.module.title}
      subtitle={standing.person.name}
      footer={<StandingActions standing={standing} onDone={onClose} />}
      onClose={onClose}
    >
      <StandingFacts standing={standing} />
    </Sheet>
  );
}
