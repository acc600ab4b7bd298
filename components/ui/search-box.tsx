import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { color, corner, ink, MAX_FONT_SCALE, size, space, typeScale } from '@/src/theme';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Inline } from './stack';

const TYPING_PAUSE_MS = 200;

interface Props {
  label: string;
  /** Hears the trimmed text when typing pauses, or `undefined` when there is none. */
  onSearch: (search: string | undefined) => void;
}

export function SearchBox({ label, onSearch }: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const search = useEffectEvent(onSearch);
  useEffect(() => {
    const timer = setTimeout(() => search(text.trim() || undefined), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <Inline style={[styles.box, isFocused && styles.focused]}>
      <Icon name="search" tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={ink.muted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={text}
        onChangeText={setText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={100}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
      />
      {text !== '' && (
        <IconButton icon="close-circle" tone="muted" label={t('common.clear')} onPress={() => setText('')} />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingStart: space.snug,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: color.line,
    backgroundColor: color.card,
  },
  focused: { borderColor: ink.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    color: ink.plain,
    fontSize: typeScale.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
