import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { Stepper } from '../../../components/forms/Stepper';
import { DOUBLE_TAP_MS } from '../../../components/layout/useDoubleTapGuard';
import { Button } from '../../../components/ui/Button';
import { toastShown } from '../../../store/appWide/toastSlice';
import type { DraftItem } from '../../../store/drafts/draft';
import { photoOf } from '../../../store/drafts/draftPhotos';
import { itemRemoved, quantityChosen, repeatMerged } from '../../../store/drafts/draftsSlice';
import { itemValues, lineOf, repeatedItem } from '../../../store/drafts/shown/draftValues';
import { useAppDispatch } from '../../../store/hooks';
import { countOf } from '../../../utils/domain/wording/wording';
import type { RootNavigation } from '../../routes';
import type { OpenDraft } from '../draft/openDraft';
import { isRepeatOfOtherDate } from '../fields/entryForms';
import { Offer } from '../fields/Offer';
import type { ShownForm } from '../fields/useEntryForm';

type ItemProps = { open: OpenDraft; item: DraftItem };

/** Also shown for a count that a lowered limit has overtaken, so that it can be put right. */
export function UnitsField({
  open: { draft, program },
  item,
  form,
}: ItemProps & { form: ShownForm }): ReactElement | null {
  const dispatch = useAppDispatch();
  const most = program.maxUnitsPerItem;
  if (most === 1 && item.quantity === 1) return null;
  const choose = (quantity: number): void =>
    void dispatch(quantityChosen({ draftId: draft.id, itemId: item.id, quantity }));
  const bought = lineOf(draft, item)?.quantity ?? 1;
  const offered = Math.min(bought, most);
  return (
    <>
      <Stepper
        label="Quantity"
        value={item.quantity}
        most={most}
        onChange={choose}
        hint={`Up to ${most}, all at this price and with this date.`}
        error={form.errorOf('quantity', { atOnce: true })}
      />
      {/* Only the shopper knows whether they were all near their date. */}
      {offered > item.quantity && (
        <Offer
          icon="layers"
          title={`Your receipt shows ${bought}`}
          subtitle={`Claim ${offered}, if they share one date`}
          label={`Use a quantity of ${offered}`}
          onTake={() => choose(offered)}
        />
      )}
    </>
  );
}

/** A barcode that the claim already has becomes one more unit: at once if it was scanned, and on request if typed. */
export function RepeatedUnit({ open, item, wasScanned }: ItemProps & { wasScanned: boolean }): ReactElement | null {
  const { draft, program } = open;
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootNavigation>();
  const isFocused = useIsFocused();
  const [isPressed, setIsPressed] = useState(false);
  const first = repeatedItem(draft, item);
  const canJoin = first !== undefined && first.quantity < program.maxUnitsPerItem && !isRepeatOfOtherDate(draft, item);
  // An item that has got as far as its date is not given up for a stray scan.
  const isJustBegun = !photoOf(draft, 'date', item.id);
  const isAutomatic = canJoin && wasScanned && isJustBegun;

  function settle(): void {
    setIsPressed(false);
    if (!first) return;
    const target = { draftId: draft.id, itemId: item.id };
    if (canJoin) {
      const name = itemValues(draft, first).productName || 'this item';
      dispatch(repeatMerged({ ...target, maxUnits: program.maxUnitsPerItem }));
      dispatch(toastShown(`One more added: ${countOf(first.quantity + 1, 'unit')} of ${name}`));
    } else {
      dispatch(itemRemoved(target));
    }
    // The scanner would otherwise find the same pack again and again.
    navigation.navigate('ClaimSubmit', { draftId: draft.id }, { pop: true });
  }

  // A press waits out a second tap, which would land on whatever the next screen has in that place.
  useEffect(() => {
    if (!isFocused || !(isAutomatic || isPressed)) return;
    if (isAutomatic) return settle();
    const timer = setTimeout(settle, DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isFocused, isAutomatic, isPressed, canJoin, first?.id]);

  if (!first || isAutomatic || !(canJoin || isJustBegun)) return null;
  return (
    <Button
      label={canJoin ? 'Count it as one more unit' : 'Leave this one out'}
      variant="tinted"
      isBusy={isPressed}
      onPress={() => setIsPressed(true)}
    />
  );
}
