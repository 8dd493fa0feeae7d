import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/theme';

type ButtonRowProps = { secondary: ReactElement; main: ReactElement };

/** Two buttons side by side, the main one under the right thumb. They stack when the text is large. */
export function ButtonRow({ secondary, main }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.secondary}>{secondary}</View>
      <View style={styles.main}>{main}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  secondary: { flexGrow: 1, maxWidth: '100%' },
  main: { flexGrow: 3, maxWidth: '100%' },
});
