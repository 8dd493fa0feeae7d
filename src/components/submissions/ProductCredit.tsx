import type { ReactElement } from 'react';
import { Linking, Pressable, StyleSheet } from 'react-native';
import { PRESSED_OPACITY, sizes, spacing } from '../theme/theme';
import { Text } from '../ui/Text';

/** Open Food Facts' licences require this wherever its data or pictures are shown. */
export function ProductCredit(): ReactElement {
  return (
    <Pressable
      role="link"
      onPress={() => Linking.openURL('https://world.openfoodfacts.org')}
      style={({ pressed }) => [styles.credit, pressed && styles.pressed]}
    >
      <Text variant="footnote" color="secondaryInk">
        Product data from{' '}
        <Text variant="footnote" color="tint" style={styles.link}>
          Open Food Facts
        </Text>
        , under the ODbL and DbCL. Pictures under CC BY-SA 3.0.
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  credit: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  link: { textDecorationLine: 'underline' },
  pressed: { opacity: PRESSED_OPACITY },
});
