import { type ReactElement, type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Fills the window down to its bottom edge and shrinks its content for the keyboard. An edge-to-edge Android window
 * is not resized by the system, so both platforms need the padding.
 */
export function KeyboardSafeView({ children }: { children: ReactNode }): ReactElement {
  const windowHeight = useSafeAreaFrame().height;
  const [height, setHeight] = useState(windowHeight);
  const headerHeight = windowHeight - height;
  // The content clears the home bar by itself, and the keyboard covers that strip.
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight - bottom}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={styles.fill}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, pointerEvents: 'box-none' },
});
