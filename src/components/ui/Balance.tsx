import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCents } from '../../utils/domain/money';
import { spacing } from '../theme/theme';
import { Text } from './Text';

/** The top of a Group: the available balance, set large, and what else there is to say about it. */
export function Balance({ cents, children }: { cents: number; children?: ReactNode }): ReactElement {
  return (
    <View style={styles.card}>
      <View accessible testID="available-balance">
        <Text variant="subhead" color="secondaryInk">
          Available
        </Text>
        <Text variant="balance" numberOfLines={1} adjustsFontSizeToFit>
          {formatCents(cents)}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg },
});
