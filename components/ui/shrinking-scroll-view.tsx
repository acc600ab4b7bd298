import { useRef, type ReactElement } from 'react';
import { ScrollView, TextInput, View, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';
import { space } from '@/src/theme';

/** A scroller that the keyboard shrinks rather than covers. It keeps the focused field in what is left. */
export function ShrinkingScrollView({
  contentContainerStyle,
  children,
  ...rest
}: ScrollViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) =>
      scroller.current?.scrollTo({
        y: Math.max(top + height + space.loose - layout.height, 0),
        animated: false,
      }),
    );
  }

  return (
    <ScrollView {...rest} ref={scroller} onLayout={handleLayout}>
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
