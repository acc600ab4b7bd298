import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { IconName } from '@/src/navigation';
import { ink, type Ink } from '@/src/theme';

interface Props {
  name: IconName;
  tone?: Ink;
  size?: number;
}

export function Icon({ name, tone = 'accent', size = 20 }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} color={ink[tone]} size={size} />;
}
