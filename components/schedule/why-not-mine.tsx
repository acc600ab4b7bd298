import { barsTaking } from '@bellwether/contract/schedule/rules';
import type { Shift } from '@bellwether/contract/schedule/schemas';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui/text';
import { describeProblem } from '@/src/i18n';

/** Says why a shift on offer has no button to take it. */
export function WhyNotMine({ shift: { obstacle } }: { shift: Shift }): ReactElement | null {
  if (!obstacle || !barsTaking(obstacle)) return null;
  return <Text variant="detail">{describeProblem({ code: `shift_taker_${obstacle}` })}</Text>;
}
