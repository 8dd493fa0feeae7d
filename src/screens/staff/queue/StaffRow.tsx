import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Amount } from '../../../components/amounts/AmountRow';
import { insetFocusRing, spacing } from '../../../components/theme/theme';
import { themedStyles } from '../../../components/theme/useTheme';
import { ProductPicture } from '../../../components/ui/ProductPicture';
import { Text } from '../../../components/ui/Text';
import { formatCents } from '../../../utils/domain/money/money';
import type { Person } from '../../../utils/domain/schemas/staff';
import type { SubmissionRow } from '../../../utils/domain/schemas/submissions';
import { KIND_NAMES, productsOf } from '../../../utils/format/submissions';
import { type TagProps, Tags } from '../Tag';
import { useIsWide } from '../useIsWide';
import { nameOf } from '../wording';

export const LIST_WIDTH = 1120;

function SmallPrint({ text }: { text: string | null }): ReactElement {
  return (
    <Text variant="footnote" color="secondaryInk" numberOfLines={1}>
      {text}
    </Text>
  );
}

function Cell({ main, isBold, small }: { main: string; isBold?: boolean; small: string | null }): ReactElement {
  return (
    <View style={useStyles().cell}>
      <Text variant="subhead" isBold={isBold} numberOfLines={2}>
        {main}
      </Text>
      <SmallPrint text={small} />
    </View>
  );
}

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
  const marks = <Tags tags={tags} />;
  return (
    <View style={[styles.row, isWide && styles.line]}>
      <Pressable
        role="button"
        aria-label={[...said, ...tags.map(({ label }) => label)].join(', ')}
        onPress={() => onPress()}
        style={({ pressed }) => [styles.opener, isWide && styles.cell, insetFocusRing, pressed && styles.pressed]}
      >
        <View style={styles.line}>
          <ProductPicture name={row.productName} imageUrl={row.imageUrl} size={40} />
          <Cell main={productsOf(row)} isBold small={where} />
          {isWide ? <Cell main={nameOf(shopper)} small={shopper.email} /> : null}
          {isWide ? <View style={styles.tags}>{marks}</View> : null}
          <View style={isWide && styles.figures}>
            <Amount cents={row.rewardCents} status={row.status} />
            {isWide ? <SmallPrint text={age} /> : null}
          </View>
        </View>
        {isWide ? null : <SmallPrint text={`${age} · ${nameOf(shopper)}`} />}
        {isWide ? null : marks}
      </Pressable>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.separator },
  opener: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  pressed: { backgroundColor: colors.pressed },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.md },
  cell: { flex: 1 },
  tags: { flex: 1.5 },
  figures: { width: 130, alignItems: 'flex-end' },
  action: { alignItems: 'flex-end', paddingRight: spacing.sm },
}));
