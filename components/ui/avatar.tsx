import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useImageUri } from '@/hooks/use-files';
import { color, corner } from '@/src/theme';
import { Picture } from './picture';
import { Text } from './text';

interface Props {
  name: string;
  photoUrl?: string | null;
  size?: number;
}

function initialsOf(name: string): string {
  const [first = '', ...others] = name.split(/\s+/).map(([letter]) => letter ?? '');
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

function Photo({ url }: { url: string }): ReactElement | null {
  const uri = useImageUri(url);
  return uri ? <Picture source={uri} alt="" style={StyleSheet.absoluteFill} /> : null;
}

export function Avatar({ name, photoUrl, size = 40 }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text variant="row" allowFontScaling={false} style={{ fontSize: size * 0.36 }}>
        {initialsOf(name)}
      </Text>
      {photoUrl ? <Photo url={photoUrl} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: corner.round,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: color.raised,
  },
});
