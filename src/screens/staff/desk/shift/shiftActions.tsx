import type { ReactElement } from 'react';
import { Button } from '../../../../components/ui/Button';
import type { KeyHint } from '../../keys/KeyHints';
import { useKeys } from '../../keys/useKeys';
import { PHOTO_HINTS } from '../photos/usePhotoKeys';
import type { Shift } from './useShift';

export const LOOKING_HINTS: KeyHint[] = [...PHOTO_HINTS, ['J K', 'Scroll checks']];

export function shiftHints({ isFromQueue, undo }: Shift): (KeyHint | false)[] {
  return [isFromQueue && ['S', 'Skip'], isFromQueue && ['U', 'Undo', Boolean(undo)]];
}

/** Undo and Skip, with their keys. */
export function ShiftButtons({ shift, isBusy }: { shift: Shift; isBusy: boolean }): ReactElement {
  const { undo, skip } = shift;
  const canSkip = shift.isFromQueue && shift.phase.name !== 'ended';
  useKeys(!isBusy && { u: undo && { press: undo }, s: canSkip && { press: skip } });
  return (
    <>
      {undo ? (
        <Button
          label="Undo"
          accessibilityLabel="Undo the last decision"
          variant="plain"
          disabled={isBusy}
          onPress={undo}
        />
      ) : null}
      {canSkip ? <Button label="Skip" variant="plain" disabled={isBusy} onPress={skip} /> : null}
    </>
  );
}
