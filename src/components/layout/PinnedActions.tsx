import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, type StyleProp, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

/**
 * Buttons and their messages, under content that scrolls. They leave it half of the window, however large the text:
 * beyond that they scroll too, and rest on the last button.
 */
export function PinnedActions({ style, children }: { style: StyleProp<ViewStyle>; children: ReactNode }): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const { height } = useWindowDimensions();
  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollsToTop={false}
      onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
      style={[styles.pinned, { maxHeight: height / 2 }]}
    >
      <View style={style}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pinned: { flexGrow: 0, flexShrink: 0 },
});
