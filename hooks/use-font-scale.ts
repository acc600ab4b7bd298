import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '@/src/theme';

/** How much the system's text size enlarges ours, for rows whose height is worked out ahead. */
export function useFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
}
