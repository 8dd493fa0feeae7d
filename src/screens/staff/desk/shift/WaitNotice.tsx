import type { ReactElement } from 'react';
import { Banner, BannerAction } from '../../../../components/feedback/Banner';
import { messageOf } from '../../../shared/failures';
import type { ReviewQuery } from './useOpenReview';

type WaitNoticeProps = { query: ReviewQuery; arePhotosSlow: boolean };

/** Why a submission cannot be approved yet, once that takes more than a moment. */
export function WaitNotice({ query, arePhotosSlow }: WaitNoticeProps): ReactElement | null {
  const message = messageOf(query.error);
  if (message) {
    return (
      <Banner tone="amber" isAlert title="This may be out of date" message={message}>
        <BannerAction label="Try again" onPress={query.refetch} />
      </Banner>
    );
  }
  return arePhotosSlow ? (
    <Banner tone="grey" icon="image" message="Its photos are still loading. Approve waits for them." />
  ) : null;
}
