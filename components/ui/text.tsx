import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { ink, MAX_FONT_SCALE, typeScale, type Ink } from '@/src/theme';
import { tokenStyles } from '@/src/utils/token-styles';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  /** Details and labels are muted unless given another. */
  tone?: Ink;
}

export function Text({ variant = 'body', tone, style, ...rest }: Props): ReactElement {
  const isQuiet = variant === 'detail' || variant === 'label';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...rest}
      style={[variants[variant], tones[tone ?? (isQuiet ? 'muted' : 'plain')], style]}
    />
  );
}

const variants = StyleSheet.create(typeScale);
const tones = tokenStyles('color', ink);
