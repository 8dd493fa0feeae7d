import type { ReactElement } from 'react';
import { Banner, BannerAction } from '../../../components/ui/Banner';
import { messageOf } from '../../shared/failures';
import type { ReviewQuery } from './useOpenReview';

/** For a copy that was loaded earlier, and could not be asked for again. */
export function StaleNotice({ query }: { query: ReviewQuery }): ReactElement | null {
  const message = messageOf(query.error);
  if (!message) return null;
  return (
    <Banner tone="amber" isAlert title="This may be out of date" message={message}>
      <BannerAction label="Try again" onPress={query.refetch} />
    </Banner>
  );
}
