import type { StudioRequestState } from '@bellwether/contract/studio-requests/schemas';
import type { IconName } from '@/src/navigation';
import type { Tone } from '@/src/theme';

export const STATE_LOOKS: Record<StudioRequestState, { tone: Tone; icon: IconName }> = {
  new: { tone: 'warning', icon: 'time-outline' },
  approved: { tone: 'good', icon: 'checkmark-circle' },
  rejected: { tone: 'bad', icon: 'close-circle' },
  converted: { tone: 'accent', icon: 'checkmark-done' },
};
