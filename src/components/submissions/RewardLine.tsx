import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCents } from '../../utils/domain/money/money';
import { spacing } from '../theme/theme';
import { Text } from '../ui/Text';

/** The reward as it stands, above a form's main action. */
export function RewardLine({ label, cents }: { label: string; cents: number }): ReactElement {
  return (
    <View accessible testID="reward" style={styles.line}>
      <Text variant="subhead" color="secondaryInk">
        {label}
      </Text>
      <Text variant="title" isTabular>
        {formatCents(cents)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
