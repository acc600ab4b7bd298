import { useWindowDimensions } from 'react-native';
import { size } from '@/src/theme';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= size.tablet;
}
