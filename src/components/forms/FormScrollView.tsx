import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, TextInput } from 'react-native';

const ROOM_FOR_ERROR = 56;

/** Scrolls the focused field, and the place of its error, into what the keyboard leaves of the view. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const offset = useRef(0);

  const revealField = useCallback(() => {
    scrollView.current?.getNativeScrollRef()?.measureInWindow((_left, viewTop, _width, viewHeight) => {
      TextInput.State.currentlyFocusedInput()?.measureInWindow((_fieldLeft, fieldTop, _fieldWidth, fieldHeight) => {
        const hidden = fieldTop + fieldHeight + ROOM_FOR_ERROR - (viewTop + viewHeight);
        if (hidden > 0) scrollView.current?.scrollTo({ y: offset.current + Math.min(hidden, fieldTop - viewTop) });
      });
    });
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealField);
    return () => subscription.remove();
  }, [revealField]);

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      // iOS makes room before the keyboard has shown, and Android only after.
      onLayout={() => Keyboard.isVisible() && revealField()}
      onScroll={(event) => {
        offset.current = event.nativeEvent.contentOffset.y;
      }}
      {...props}
    />
  );
}
