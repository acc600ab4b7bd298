import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { inputStyles } from '@/components/ui/fields/field';
import { IconButton } from '@/components/ui/icon-button';
import { Inline } from '@/components/ui/stack';
import type { IconName } from '@/src/navigation';
import { ink, MAX_FONT_SCALE, space } from '@/src/theme';

interface Props extends TextInputProps {
  label: string;
  value: string;
  button: { icon: IconName; label: string };
  onSubmit: () => void;
}

/** A box that adds one more to a list, and stays ready for the next. */
export function EntryBox({ label, button, onSubmit, ...input }: Props): ReactElement {
  const isEmpty = input.value.trim() === '';
  return (
    <Inline gap="hair">
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={ink.muted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        blurOnSubmit={false}
        onSubmitEditing={isEmpty || input.multiline ? undefined : onSubmit}
        {...input}
        style={[inputStyles.box, inputStyles.text, styles.input]}
      />
      <IconButton {...button} disabled={isEmpty} onPress={onSubmit} />
    </Inline>
  );
}

const styles = StyleSheet.create({ input: { flex: 1, minWidth: 0, paddingVertical: space.snug } });
