import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../components/theme/theme';
import { Text } from '../../../components/ui/Text';
import { formatMoment } from '../../../utils/device/deviceDate';
import type { Review } from '../../../utils/domain/schemas/review';
import { KIND_NAMES, sentAt } from '../../../utils/format/submissions';
import { type TagProps, Tags } from '../Tag';
import { nameOf } from '../wording';
import { doubtsAbout } from './decision/verdict';

const CLEAN: TagProps = { label: 'All checks agree', tone: 'green', icon: 'check' };

export function ReviewHeading({ review }: { review: Review }): ReactElement {
  const { submission, shopper, hold } = review;
  const doubts = doubtsAbout(review);
  const held: TagProps[] = hold ? [{ label: `Held by ${nameOf(hold.reviewer)}`, tone: 'tint', icon: 'lock' }] : [];
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="heading" numberOfLines={2}>
        {KIND_NAMES[submission.kind]} from {nameOf(shopper)}
      </Text>
      <View style={styles.line}>
        <Tags tags={[...(doubts.length > 0 ? doubts : [CLEAN]), ...held]} />
        <Text variant="footnote" color="secondaryInk">
          Sent {formatMoment(sentAt(submission))}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: spacing.xs },
});
