import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../../components/accessibility/useAnnouncement';
import { FormScrollView } from '../../../../components/forms/FormScrollView';
import { spacing } from '../../../../components/theme/theme';
import { Button } from '../../../../components/ui/Button';
import { ButtonRow } from '../../../../components/ui/ButtonRow';
import { Text } from '../../../../components/ui/Text';
import type { Person } from '../../../../utils/domain/schemas/staff';
import type { Claim } from '../../../../utils/domain/schemas/submissions';
import { useKeys } from '../../keys/useKeys';
import { DeskFrame } from '../DeskFrame';
import { ComparedReceipt } from '../photos/ComparedReceipt';
import { Comparison, type Twin } from '../photos/Comparison';
import { useHasBeenSeen } from './useHasBeenSeen';

type TwinQuestionProps = {
  claim: Claim;
  shopper: Person;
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

/** Stands between Approve and a second payment for one paper. It cannot be passed until both claims are on show. */
export function TwinQuestion(props: TwinQuestionProps): ReactElement {
  const { claim, shopper, twin, moreCount, notice, isBusy, onDiffer, onSame, onCancel } = props;
  const [isOwnShown, setIsOwnShown] = useState(false);
  const [isOtherShown, setIsOtherShown] = useState(false);
  const isSeen = useHasBeenSeen(isOwnShown && isOtherShown);
  useAnnouncement(QUESTION);
  useKeys(!isBusy && { d: isSeen && { press: onDiffer }, r: { press: onSame }, b: { press: onCancel } });

  const buttons = (
    <ButtonRow
      secondary={<Button label="Same receipt" variant="tinted" isDestructive disabled={isBusy} onPress={onSame} />}
      main={
        <Button
          label={moreCount > 0 ? 'They differ: next' : 'They differ: approve'}
          disabled={!isSeen}
          isBusy={isBusy}
          onPress={onDiffer}
        />
      }
    />
  );
  return (
    <DeskFrame
      notice={notice}
      hints={[
        ['D', 'They differ', isSeen],
        ['R', 'Same receipt'],
        ['B', 'Back to the claim'],
      ]}
      buttons={buttons}
    >
      <FormScrollView contentContainerStyle={styles.content}>
        <View style={styles.top}>
          <View role="alert" style={styles.question}>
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
          <Button label="Back to the claim" variant="link" disabled={isBusy} onPress={onCancel} />
        </View>
        <View style={styles.sides}>
          <View style={StyleSheet.absoluteFill}>
            <Comparison claim={claim} shopper={shopper} twin={twin} onTwinShown={() => setIsOtherShown(true)}>
              <ComparedReceipt
                claim={claim}
                firstKey={twin.photoKey}
                name="Receipt"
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
  top: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.lg },
  question: { maxWidth: '100%' },
  sides: { flexGrow: 1, minHeight: 400 },
});
