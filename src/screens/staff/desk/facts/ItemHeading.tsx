import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../../components/theme/theme';
import { Text } from '../../../../components/ui/Text';
import { Checkbox } from '../../Checkbox';

type ItemHeadingProps = {
  name: string;
  details: string;
  isDeclined?: boolean;
  /** Given where the item can be declined, with its key if it has one. */
  decline?: { toggle: () => void; key?: string };
};

export function ItemHeading({ name, details, isDeclined = false, decline }: ItemHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        <Text role="heading" aria-level={3} variant="headline" style={isDeclined && styles.struckOut}>
          {name}
        </Text>
        <Text variant="footnote" color={isDeclined ? 'red' : 'secondaryInk'}>
          {isDeclined ? `Declined · ${details}` : details}
        </Text>
      </View>
      {decline ? (
        <Checkbox
          label="Decline"
          accessibilityLabel={`Decline ${name}`}
          isChecked={isDeclined}
          isDestructive
          keyName={decline.key}
          onToggle={decline.toggle}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 160, paddingVertical: spacing.xs },
  struckOut: { textDecorationLine: 'line-through' },
});
