import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner, BannerAction } from '../../../../components/feedback/Banner';
import { Text } from '../../../../components/ui/Text';
import { formatMoment } from '../../../../utils/device/deviceDate';
import type { Review, Warning } from '../../../../utils/domain/schemas/review';
import type { Submission } from '../../../../utils/domain/schemas/submissions';
import { nounOf } from '../../../../utils/domain/wording/submissionWording';
import { rejectReasonName } from '../../../../utils/format/rejectReasons';
import { photosOf, sentAt } from '../../../../utils/format/submissions';
import type { RootNavigation } from '../../../routes';
import { markName, nameAndAddress } from '../../wording';
import type { PhotoPlace } from '../photos/useDeskPhotos';
import { changesBetween } from './entries';

const ABOUT_THE_ACCOUNT: Warning['code'][] = ['linked_account', 'suspended_account'];

type WarningsProps = { review: Review; onShow: (place: PhotoPlace) => void };

function WarningBanner({ warning, review, onShow }: WarningsProps & { warning: Warning }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { code, message, photoKey, blocksApproval, submissionId, other } = warning;
  const photo = photosOf(review.submission).find((one) => one.photoKey === photoKey);
  return (
    <Banner tone={blocksApproval ? 'red' : 'amber'} isAlert={false} title={markName(code)} message={message}>
      {other ? (
        <Text variant="footnote">
          {other.cameFirst ? 'It came first' : 'It came later'}, from {nameAndAddress(other.shopper)}.
        </Text>
      ) : null}
      {photo && !ABOUT_THE_ACCOUNT.includes(code) ? (
        <BannerAction label={`Show the photo: ${photo.label}`} onPress={() => onShow({ photoKey })} />
      ) : null}
      {/* A claim that a restore has lost has no `other`, and cannot be opened. */}
      {submissionId && other ? (
        <BannerAction label="Open the other" onPress={() => navigation.push('ReviewDetail', { id: submissionId })} />
      ) : null}
    </Banner>
  );
}

function fateOf(earlier: Submission): string {
  const { rejectReason, rejectNote, rejectPhotoKey } = earlier;
  if (!rejectReason) return 'The shopper changed it before it was decided.';
  const photo = photosOf(earlier).find(({ photoKey }) => photoKey === rejectPhotoKey);
  return `Rejected: ${rejectReasonName(rejectReason)}${photo ? ` (${photo.label})` : ''}. ${rejectNote ?? ''}`;
}

function Replaced({ earlier, successor }: { earlier: Submission; successor: Submission }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const changes = changesBetween(earlier, successor);
  const title = `Replaces a ${nounOf(earlier)} of ${formatMoment(sentAt(earlier))}`;
  return (
    <Banner icon="edit-3" title={title} message={fateOf(earlier)}>
      <Text variant="footnote" isBold>
        {changes.length > 0 ? changes.join('\n') : 'Nothing was changed.'}
      </Text>
      {earlier.status === 'deleted' ? null : (
        <BannerAction
          label="Open the earlier one"
          onPress={() => navigation.push('ReviewDetail', { id: earlier.id })}
        />
      )}
    </Banner>
  );
}

/** What to know before deciding: the warnings, and what a correction replaced. */
export function Warnings({ review, onShow }: WarningsProps): ReactElement {
  const { warnings, replaced, submission } = review;
  return (
    <>
      {warnings.map((warning, index) => (
        <WarningBanner key={index} warning={warning} review={review} onShow={onShow} />
      ))}
      {replaced.map((earlier, index) => (
        <Replaced key={earlier.id} earlier={earlier} successor={replaced[index - 1] ?? submission} />
      ))}
    </>
  );
}
