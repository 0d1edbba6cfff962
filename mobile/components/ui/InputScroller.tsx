import { useRef, type RefObject } from 'react';
import { Platform, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';
import { SPACE } from '@/constants/theme';

/** Room for the input's error or hint below it. */
const MARGIN = SPACE.xxl + SPACE.sm;

/**
 * A scroll view that keeps the focused input in sight when the keyboard shrinks it. Android and browsers do
 * that themselves. iOS leaves a multi-line input behind the keyboard.
 */
export function InputScroller(props: ScrollViewProps) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);

  function revealInput(room: number) {
    if (!content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, top, _width, height) => {
      const y = top + height + MARGIN - room;
      if (y > offset.current) scroller.current?.scrollTo({ y });
    });
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      {...(Platform.OS === 'ios' && {
        ref: scroller,
        innerViewRef: content as RefObject<View>,
        onScroll: ({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y),
        onLayout: ({ nativeEvent }) => revealInput(nativeEvent.layout.height),
      })}
    />
  );
}
