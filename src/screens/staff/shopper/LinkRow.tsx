import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { insetFocusRing, sizes, spacing } from '../../../components/theme/theme';
import { themedStyles } from '../../../components/theme/useTheme';
import { Text } from '../../../components/ui/Text';

type LinkRowProps = { title: string; subtitle: string; trailing: ReactNode; onPress: () => void };

/** A row small enough for the desk's side column. */
export function LinkRow({ title, subtitle, trailing, onPress }: LinkRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, insetFocusRing, pressed && styles.pressed]}
    >
      <View style={styles.text}>
        <Text variant="subhead" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="footnote" color="secondaryInk">
          {subtitle}
        </Text>
      </View>
      {trailing}
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  pressed: { backgroundColor: colors.pressed },
  text: { flex: 1 },
}));
