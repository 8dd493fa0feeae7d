import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../components/theme/theme';
import { Group } from '../../components/ui/Group';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import type { Draft, DraftItem } from '../../store/drafts/draft';
import { lineChosen } from '../../store/drafts/draftsSlice';
import { useAppDispatch } from '../../store/hooks';
import { formatCents } from '../../utils/domain/money';

const LINES_SHOWN_AT_FIRST = 5;

/** The receipt's lines that no other item has taken. Picking one fills in the price and folds the rest away. */
export function ReceiptLines({ draft, item }: { draft: Draft; item: DraftItem }): ReactElement | null {
  const dispatch = useAppDispatch();
  const [showsAll, setShowsAll] = useState(false);
  const free = (draft.reading?.lines ?? [])
    .map((line, index) => ({ ...line, index }))
    .filter(({ index, priceCents }) => priceCents > 0 && !draft.items.some(({ lineIndex }) => lineIndex === index));
  const chosen = item.lineIndex === null ? undefined : draft.reading?.lines[item.lineIndex];
  const shown = chosen ? [{ ...chosen, index: null }] : free.slice(0, showsAll ? undefined : LINES_SHOWN_AT_FIRST);
  if (shown.length === 0) return null;

  return (
    <View style={styles.lines}>
      <Text role="heading" aria-level={2} variant="subhead" isBold>
        Its line on the receipt (optional)
      </Text>
      <Group>
        {shown.map(({ name, priceCents, index }) => (
          <Row
            key={index ?? item.lineIndex}
            role="checkbox"
            aria-checked={Boolean(chosen)}
            leading={<Icon name={chosen ? 'check-circle' : 'circle'} color={chosen ? 'tint' : 'secondaryInk'} />}
            title={name}
            numberOfLines={2}
            trailing={<Text isTabular>{formatCents(priceCents)}</Text>}
            onPress={() => dispatch(lineChosen({ draftId: draft.id, itemId: item.id, lineIndex: index }))}
          />
        ))}
        {!chosen && shown.length < free.length && (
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
