import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../../components/accessibility/useAnnouncement';
import { FormScrollView } from '../../../../components/forms/FormScrollView';
import { spacing } from '../../../../components/theme/theme';
import { Button } from '../../../../components/ui/Button';
import { ButtonRow } from '../../../../components/ui/ButtonRow';
import { Text } from '../../../../components/ui/Text';
import type { Sale } from '../../../../utils/domain/schemas/review';
import type { Person } from '../../../../utils/domain/schemas/staff';
import type { Claim } from '../../../../utils/domain/schemas/submissions';
import { Checkbox } from '../../Checkbox';
import { useKeys } from '../../keys/useKeys';
import { useIsWide } from '../../useIsWide';
import { DeskFrame } from '../DeskFrame';
import { useHasBeenSeen } from '../decision/useHasBeenSeen';
import { PHOTO_HINTS } from '../photos/usePhotoKeys';
import { ComparedReceipt } from './ComparedReceipt';
import { Comparison, type Twin } from './Comparison';
import { useReceiptKeys } from './useReceiptKeys';

type TwinQuestionProps = {
  claim: Claim;
  shopper: Person;
  sale: Sale | null;
  twin: Twin;
  /** How many more twins will be asked about after this one. */
  moreCount: number;
  /** Why the last try failed. */
  notice: ReactNode;
  isBusy: boolean;
  onDiffer: () => void;
  onSame: () => void;
  onCancel: () => void;
};

const QUESTION = 'Are these two different receipts?';

/**
 * Stands between Approve and a second payment for one paper. It cannot be passed until both claims are on show, and
 * then takes two different controls, so that no tap or key that is repeated gets through.
 */
export function TwinQuestion(props: TwinQuestionProps): ReactElement {
  const { claim, shopper, sale, twin, moreCount, notice, isBusy, onDiffer, onSame, onCancel } = props;
  const [isOwnShown, setIsOwnShown] = useState(false);
  const [isOtherShown, setIsOtherShown] = useState(false);
  const isSeen = useHasBeenSeen(isOwnShown && isOtherShown);
  useAnnouncement(QUESTION);
  const [isTicked, setIsTicked] = useState(false);
  const tick = (): void => setIsTicked(!isTicked);
  const canPass = isSeen && isTicked;
  const onward = moreCount > 0 ? 'next' : 'approve';
  const isWide = useIsWide();
  const controls = useReceiptKeys();
  useKeys(
    !isBusy && {
      d: isSeen && { press: tick },
      Enter: canPass && { press: onDiffer },
      r: { press: onSame },
      b: { press: onCancel },
    },
  );

  const buttons = (
    <ButtonRow
      secondary={<Button label="Same receipt" variant="tinted" isDestructive disabled={isBusy} onPress={onSame} />}
      main={<Button label={`They differ: ${onward}`} disabled={!canPass} isBusy={isBusy} onPress={onDiffer} />}
    />
  );
  return (
    <DeskFrame
      notice={notice}
      hints={[['Enter', 'They differ', canPass], ['R', 'Same receipt'], ['B', 'Back to the claim'], ...PHOTO_HINTS]}
      lesserButtons={
        <>
          <Button label="Back to the claim" variant="plain" disabled={isBusy} onPress={onCancel} />
          <Checkbox
            label="I found a difference"
            keyName="D"
            isChecked={isTicked}
            disabled={!isSeen || isBusy}
            onToggle={tick}
          />
        </>
      }
      buttons={buttons}
    >
      <FormScrollView contentContainerStyle={styles.content}>
        <View role="alert">
          <Text role="heading" aria-level={2} variant="title">
            {QUESTION}
          </Text>
          <Text variant="subhead" color="secondaryInk">
            The other claim has been approved, and one paper is paid once.{' '}
            {twin.otherPhotoKey
              ? 'Compare their times and transaction numbers.'
              : 'Only its details are left to compare.'}
          </Text>
        </View>
        <View style={[styles.sides, !isWide && styles.stacked]}>
          <View style={StyleSheet.absoluteFill}>
            <Comparison
              claim={claim}
              shopper={shopper}
              sale={sale}
              twin={twin}
              twinControls={{ ...controls.other, sale: twin.other?.sale }}
              isStacked={!isWide}
              onTwinShown={() => setIsOtherShown(true)}
            >
              <ComparedReceipt
                claim={claim}
                firstKey={twin.photoKey}
                name="Receipt"
                sale={sale}
                {...controls.own}
                onShown={() => setIsOwnShown(true)}
              />
            </Comparison>
          </View>
        </View>
      </FormScrollView>
    </DeskFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  sides: { flexGrow: 1, minHeight: 400 },
  stacked: { minHeight: 580 },
});
