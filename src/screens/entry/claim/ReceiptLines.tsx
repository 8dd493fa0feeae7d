import { type ReactElement, useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { Group } from '../../../components/ui/Group';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import type { Draft, DraftItem } from '../../../store/drafts/draft';
import { lineChosen } from '../../../store/drafts/draftsSlice';
import { centsOf, itemValues, lineOf, linesOfOthers, receiptLines } from '../../../store/drafts/shown/draftValues';
import { useAppDispatch } from '../../../store/hooks';
import { formatCents } from '../../../utils/domain/money/money';

const LINES_SHOWN_AT_FIRST = 5;

/** The receipt's lines that no other item has taken. The item's own gives the price, and folds the rest away. */
export function ReceiptLines({ draft, item }: { draft: Draft; item: DraftItem }): ReactElement | null {
  const dispatch = useAppDispatch();
  const [showsAll, setShowsAll] = useState(false);
  const taken = linesOfOthers(draft, item);
  const free = receiptLines(draft).filter(({ index, priceCents }) => priceCents > 0 && !taken.includes(index));
  const own = lineOf(draft, item);
  const tickedIndex = own?.priceCents === centsOf(itemValues(draft, item).price) ? own.index : null;
  // A line whose price is being typed over stays alone, so that the field does not move from under the keys.
  const folded = own ? [own] : free.slice(0, LINES_SHOWN_AT_FIRST);
  const shown = showsAll ? free : folded;
  if (shown.length === 0) return null;
  const hasMore = shown.length < free.length;

  function toggle(index: number): void {
    setShowsAll(false);
    dispatch(lineChosen({ draftId: draft.id, itemId: item.id, index: index === tickedIndex ? null : index }));
  }

  const change = (
    <Button label="Change" accessibilityLabel="Change the line" variant="plain" onPress={() => setShowsAll(true)} />
  );
  return (
    <Group title="Its line on the receipt" action={own && hasMore && change}>
      {shown.map(({ name, priceCents, quantity, index }) => {
        const isTicked = index === tickedIndex;
        return (
          <Row
            key={index}
            role="checkbox"
            aria-checked={isTicked}
            leading={<Icon name={isTicked ? 'check-circle' : 'circle'} color={isTicked ? 'tint' : 'secondaryInk'} />}
            title={name}
            subtitle={quantity > 1 ? `${quantity} bought, each at this price` : undefined}
            numberOfLines={2}
            trailing={<Text isTabular>{formatCents(priceCents)}</Text>}
            onPress={() => toggle(index)}
          />
        );
      })}
      {!own && hasMore && (
        <Row
          title={`Show all ${free.length} lines`}
          titleColor="tint"
          trailing={<Icon name="chevron-down" color="tint" />}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Group>
  );
}
