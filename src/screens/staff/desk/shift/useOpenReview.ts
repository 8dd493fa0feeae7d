import { useEffect, useState } from 'react';
import { useGetReviewQuery } from '../../../../store/api/reviewApi';
import type { Review } from '../../../../utils/domain/schemas/review';
import { recordOf } from '../../../shared/UnloadedRecord';
import { useRefreshOnReturn } from '../../../shared/useRefreshOnReturn';

const READING_POLL_MS = 3_000;
/** Each asking renews the hold, and brings any new warning. */
const RENEWAL_MS = 30_000;
/** After this the reviewer is taken to have walked away, and the hold runs out. */
const LONGEST_STAY_MS = 20 * 60_000;

export type ReviewQuery = Parameters<typeof recordOf<Review>>[0];

function pollingIntervalFor(review: Review | undefined): number {
  if (review?.stillReading) return READING_POLL_MS;
  return review?.submission.status === 'pending' ? RENEWAL_MS : 0;
}

/** The submission on the desk, kept current, and held if it `holds`. */
export function useOpenReview(id: string, holds: boolean): { review: Review | undefined; query: ReviewQuery } {
  const [pollingInterval, setPollingInterval] = useState(0);
  const [isAbandoned, setIsAbandoned] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsAbandoned(true), LONGEST_STAY_MS);
    return () => clearTimeout(timer);
  }, []);
  const query = useGetReviewQuery({ id, holds }, { pollingInterval });
  // The other submission of a warning may have been decided meanwhile.
  useRefreshOnReturn(query.refetch);
  const review = recordOf(query);
  const wanted = isAbandoned ? 0 : pollingIntervalFor(review);
  if (pollingInterval !== wanted) setPollingInterval(wanted);
  return { review, query };
}
