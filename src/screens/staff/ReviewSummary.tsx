import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../components/theme/theme';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { formatMoment } from '../../utils/device/deviceDate';
import type { Review, Warning } from '../../utils/domain/schemas/review';
import type { Submission } from '../../utils/domain/schemas/submissions';
import { inWords } from '../../utils/format/codes';
import { KIND_NAMES, photosOf, sentAt } from '../../utils/format/submissions';
import type { RootNavigation } from '../routes';
import type { ShowPhoto } from './useReviewPhotos';

// Any other warning goes by its code, in words.
const TITLES: Partial<Record<Warning['code'], string>> = {
  differs_from_receipt: 'Differs from the receipt',
  differs_from_barcode: 'Differs from the barcode',
  differs_from_date: 'Differs from the printed date',
  items_exceed_total: 'Items exceed the total',
};

/** A warning comes once for each submission that it points to, often in the same words. */
type Gathered = Warning & { otherIds: string[] };

function gather(warnings: Warning[]): Map<string, Gathered> {
  const gathered = new Map<string, Gathered>();
  for (const warning of warnings) {
    const key = `${warning.photoKey} ${warning.blocksApproval} ${warning.message}`;
    const otherIds = gathered.get(key)?.otherIds ?? [];
    gathered.set(key, { ...warning, otherIds: warning.submissionId ? [...otherIds, warning.submissionId] : otherIds });
  }
  return gathered;
}

type WarningBannerProps = { warning: Gathered; submission: Submission; onShow: ShowPhoto };

function WarningBanner({ warning, submission, onShow }: WarningBannerProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { code, message, photoKey, blocksApproval, otherIds } = warning;
  const title = TITLES[code] ?? inWords(code);
  const photo = photosOf(submission).find((one) => one.photoKey === photoKey);
  const hasSeveral = otherIds.length > 1;
  return (
    <Banner
      tone={blocksApproval ? 'red' : 'amber'}
      isAlert={false}
      title={hasSeveral ? `${title} (${otherIds.length} times)` : title}
      message={message}
    >
      <View style={styles.links}>
        {photo ? (
          <Button
            label={photo.label}
            accessibilityLabel={`Show the photo: ${photo.label}`}
            icon="image"
            variant="link"
            onPress={() => onShow({ photoKey })}
          />
        ) : null}
        {otherIds.map((id, index) => (
          <Button
            key={id}
            label={hasSeveral ? `Open other ${index + 1}` : 'Open the other'}
            icon="corner-up-right"
            variant="link"
            onPress={() => navigation.push('ReviewDetail', { id })}
          />
        ))}
      </View>
    </Banner>
  );
}

export function ReviewSummary({ review, onShow }: { review: Review; onShow: ShowPhoto }): ReactElement {
  const { submission, shopperName, warnings, stillReading } = review;
  return (
    <View style={styles.summary}>
      <View>
        <Text role="heading" aria-level={2} variant="title" numberOfLines={2}>
          {KIND_NAMES[submission.kind]} from {shopperName ?? 'a shopper'}
        </Text>
        <Text variant="subhead" color="secondaryInk">
          Submitted {formatMoment(sentAt(submission))}
        </Text>
      </View>
      {stillReading ? (
        <Banner
          tone="grey"
          icon="clock"
          message="The photos are still being read. More checks and warnings may appear."
        />
      ) : null}
      {[...gather(warnings)].map(([key, warning]) => (
        <WarningBanner key={key} warning={warning} submission={submission} onShow={onShow} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, marginBottom: -spacing.sm },
});
