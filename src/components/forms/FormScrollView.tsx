import { type ReactElement, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, TextInput } from 'react-native';

const ROOM_FOR_ERROR = 56;

/** Scrolls the focused field, and the place of its error, into what the keyboard leaves of the view. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const offset = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      scrollView.current?.getNativeScrollRef()?.measureInWindow((_left, viewTop, _width, viewHeight) => {
        TextInput.State.currentlyFocusedInput()?.measureInWindow((_fieldLeft, fieldTop, _fieldWidth, fieldHeight) => {
          const hidden = fieldTop + fieldHeight + ROOM_FOR_ERROR - (viewTop + viewHeight);
          if (hidden > 0) scrollView.current?.scrollTo({ y: offset.current + Math.min(hidden, fieldTop - viewTop) });
        });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={(event) => {
        offset.current = event.nativeEvent.contentOffset.y;
      }}
      {...props}
    />
  );
}
