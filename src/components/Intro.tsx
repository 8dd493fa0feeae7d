import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { spacing } from './theme';

/** Opens a screen that has no header. */
export function Intro({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View style={styles.intro}>
      <Text role="heading" aria-level={1} variant="largeTitle">
        {title}
      </Text>
      <Text color="secondaryInk">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, paddingTop: spacing.xl },
});
