import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useRef, useState } from 'react';
import { useGetReviewQuery, useReleaseHoldsMutation, useTakeNextMutation } from '../../../../store/api/reviewApi';
import { toastShown } from '../../../../store/appWide/toastSlice';
import { useAppDispatch } from '../../../../store/hooks';
import type { Revised } from '../../../../utils/domain/schemas/review';
import { MOST_SKIPPED } from '../../../../utils/domain/schemas/staff';
import type { ScreenProps } from '../../../routes';
import { messageOf } from '../../../shared/failures';
import { useReopening } from '../../questions/useReopening';
import { usePreloadedPhotos } from '../photos/useDeskPhotos';

/** `ended`: nothing is left to open, or `failure` says why the server could not be asked. */
type Phase = { name: 'open' | 'moving' } | { name: 'ended'; failure?: string };

export type Shift = {
  phase: Phase;
  /** False for a submission that was opened over another screen, to which it returns. */
  isFromQueue: boolean;
  /** Opened for what it says about another submission or a shopper, and so not held. */
  isAside: boolean;
  /** Given nothing when someone else's decision came first. */
  onSettled: (decided: Revised | undefined) => void;
  /** For a decision that may or may not have been made. Undo would otherwise take back the one before it. */
  onUnanswered: () => void;
  skip: () => void;
  openNext: () => void;
  /** Reopens the last decision of this shift, while there is one. */
  undo: (() => void) | undefined;
};

/** Takes a reviewer from each submission to the next that no one holds, and has that one loaded beforehand. */
export function useShift({ navigation, route }: ScreenProps<'ReviewDetail'>): Shift {
  const { id, filter } = route.params;
  const dispatch = useAppDispatch();
  const [takeNext] = useTakeNextMutation();
  const [releaseHolds] = useReleaseHoldsMutation();
  const { reopen } = useReopening();
  const [below] = useState(() => {
    const { routes } = navigation.getState();
    return routes
      .slice(
        0,
        routes.findIndex(({ key }) => key === route.key),
      )
      .map(({ name }) => name);
  });
  const isFromQueue = below.at(-1) === 'ReviewQueue';
  const [phase, setPhase] = useState<Phase>({ name: 'open' });
  const [lastDecided, setLastDecided] = useState<Revised>();
  const [upcomingId, setUpcomingId] = useState<string | null>();
  const skipped = useRef<string[]>([]);

  useEffect(() => {
    if (!isFromQueue) return;
    takeNext({ filter, skip: skipped.current, after: id }).then(({ data }) => setUpcomingId(data?.id));
  }, [isFromQueue, id, filter, takeNext]);
  const upcoming = useGetReviewQuery(upcomingId ? { id: upcomingId, holds: true } : skipToken);
  usePreloadedPhotos(upcoming.currentData?.submission);

  const isOnlyDesk = !below.includes('ReviewDetail');
  useEffect(() => (isOnlyDesk ? () => void releaseHolds() : undefined), [isOnlyDesk, releaseHolds]);

  function open(nextId: string): void {
    navigation.setParams({ id: nextId });
    setPhase({ name: 'open' });
  }
  async function openNext(): Promise<void> {
    setPhase({ name: 'moving' });
    const { data, error } = await takeNext({ filter, skip: skipped.current });
    if (data?.id) open(data.id);
    else setPhase({ name: 'ended', failure: messageOf(error) });
  }
  async function undo(decided: Revised): Promise<void> {
    setPhase({ name: 'moving' });
    const failure = messageOf(await reopen(decided));
    if (failure) {
      dispatch(toastShown(failure));
      return setPhase(phase);
    }
    setLastDecided(undefined);
    open(decided.id);
  }

  return {
    phase,
    isFromQueue,
    isAside: below.at(-1) === 'ReviewDetail' || below.at(-1) === 'Shopper',
    onSettled(decided) {
      setLastDecided(decided);
      if (isFromQueue) openNext();
      // A slow answer must not close whatever the reviewer has opened since.
      else if (navigation.isFocused()) navigation.goBack();
    },
    onUnanswered: () => setLastDecided(undefined),
    skip() {
      skipped.current = [...skipped.current, id].slice(-MOST_SKIPPED);
      openNext();
    },
    openNext,
    undo: lastDecided && (() => undo(lastDecided)),
  };
}
