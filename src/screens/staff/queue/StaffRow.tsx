import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { insetFocusRing, spacing } from '../../../components/theme/theme';
import { themedStyles } from '../../../components/theme/useTheme';
import { Amount } from '../../../components/ui/AmountRow';
import { ProductPicture } from '../../../components/ui/ProductPicture';
import { Text } from '../../../components/ui/Text';
import { formatCents } from '../../../utils/domain/money';
import type { Person } from '../../../utils/domain/schemas/staff';
import type { SubmissionRow } from '../../../utils/domain/schemas/submissions';
import { KIND_NAMES } from '../../../utils/format/submissions';
import { type TagProps, Tags } from '../Tag';
import { useIsWide } from '../useIsWide';
import { nameOf, productsOf } from '../wording';

export const LIST_WIDTH = 1120;

type StaffRowProps = {
  row: SubmissionRow & { shopper: Person };
  tags: TagProps[];
  /** How long it has waited, or how long ago it was decided. */
  age: string;
  onPress: () => void;
  /** A button of its own, at the end. */
  action?: ReactNode;
};

/** Anyone's submission in a list: a line of columns at a desk, and a stack on a phone. */
export function StaffRow({ row, tags, age, onPress, action }: StaffRowProps): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const { shopper } = row;
  const where = `${KIND_NAMES[row.kind]} · ${row.storeName}`;
  const said = [productsOf(row), where, nameOf(shopper), formatCents(row.rewardCents), age];
  const cell = isWide && styles.cell;
  return (
    <View style={[styles.row, isWide && styles.line]}>
      <Pressable
        role="button"
        aria-label={[...said, ...tags.map(({ label }) => label)].join(', ')}
        onPress={() => onPress()}
        style={({ pressed }) => [styles.opener, cell, insetFocusRing, pressed && styles.pressed]}
      >
        <ProductPicture name={row.productName} imageUrl={row.imageUrl} size={40} />
        <View style={[styles.cell, isWide ? styles.line : styles.stack]}>
          <View style={cell}>
            <Text variant="subhead" isBold numberOfLines={2}>
              {productsOf(row)}
            </Text>
            <Text variant="footnote" color="secondaryInk" numberOfLines={1}>
              {where}
            </Text>
          </View>
          <View style={cell}>
            <Text variant={isWide ? 'subhead' : 'footnote'} numberOfLines={1}>
              {nameOf(shopper)}
            </Text>
            {isWide ? (
              <Text variant="footnote" color="secondaryInk" numberOfLines={1}>
                {shopper.email}
              </Text>
            ) : null}
          </View>
          <View style={isWide && styles.tags}>
            <Tags tags={tags} />
          </View>
        </View>
        <View style={[styles.figures, isWide && styles.figuresColumn]}>
          <Amount cents={row.rewardCents} status={row.status} />
          <Text variant="footnote" color="secondaryInk" style={styles.age}>
            {age}
          </Text>
        </View>
      </Pressable>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.separator },
  opener: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  pressed: { backgroundColor: colors.pressed },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.lg },
  stack: { gap: 2 },
  cell: { flex: 1 },
  tags: { flex: 1.5 },
  figures: { alignItems: 'flex-end', maxWidth: '30%' },
  figuresColumn: { width: 130 },
  age: { textAlign: 'right' },
  action: { alignItems: 'flex-end', paddingRight: spacing.sm },
}));
