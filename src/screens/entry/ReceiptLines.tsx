import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../components/theme/theme';
import { Group } from '../../components/ui/Group';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import type { Draft, DraftItem } from '../../store/drafts/draft';
import { lineChosen } from '../../store/drafts/draftsSlice';
import { centsOf, itemValues, lineOf, linesOfOthers, receiptLines } from '../../store/drafts/draftValues';
import { useAppDispatch } from '../../store/hooks';
import { formatCents } from '../../utils/domain/money';

const LINES_SHOWN_AT_FIRST = 5;

/** The receipt's lines that no other item has taken. The item's own gives the price, and folds the rest away. */
export function ReceiptLines({ draft, item }: { draft: Draft; item: DraftItem }): ReactElement | null {
  const dispatch = useAppDispatch();
  const [showsAll, setShowsAll] = useState(false);
  const taken = linesOfOthers(draft, item);
  const free = receiptLines(draft).filter(({ index, priceCents }) => priceCents > 0 && !taken.includes(index));
  const own = lineOf(draft, item);
  const isTicked = own?.priceCents === centsOf(itemValues(draft, item).price);
  // A line whose price is being typed over stays alone, so that the field does not move from under the keys.
  const shown = own && (isTicked || !showsAll) ? [own] : free.slice(0, showsAll ? undefined : LINES_SHOWN_AT_FIRST);
  if (shown.length === 0) return null;

  return (
    <View style={styles.lines}>
      <Text role="heading" aria-level={2} variant="subhead" isBold>
        Its line on the receipt (optional)
      </Text>
      <Group>
        {shown.map(({ name, priceCents, index }) => (
          <Row
            key={index}
            role="checkbox"
            aria-checked={isTicked}
            leading={<Icon name={isTicked ? 'check-circle' : 'circle'} color={isTicked ? 'tint' : 'secondaryInk'} />}
            title={name}
            numberOfLines={2}
            trailing={<Text isTabular>{formatCents(priceCents)}</Text>}
            onPress={() => dispatch(lineChosen({ draftId: draft.id, itemId: item.id, index: isTicked ? null : index }))}
          />
        ))}
        {!isTicked && shown.length < free.length && (
          <Row
            title={`Show all ${free.length} lines`}
            titleColor="tint"
            trailing={<Icon name="chevron-down" color="tint" />}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Group>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.sm },
});
