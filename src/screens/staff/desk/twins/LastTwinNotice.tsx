import type { ReactElement } from 'react';
import { Banner, BannerAction } from '../../../../components/feedback/Banner';
import type { Failure } from '../../../../store/api/failure';
import type { Rejection } from '../../../../utils/domain/schemas/review';
import type { Decision } from '../decision/useDecision';

/** A rejection that the server sent back, since it would leave no claim for the receipt standing. */
export type LastTwin = { rejection: Rejection; refusal: Failure };

type LastTwinNoticeProps = LastTwin & { onReject: Decision['reject'] };

export function LastTwinNotice({ rejection, refusal: { message, twin }, onReject }: LastTwinNoticeProps): ReactElement {
  return (
    <Banner tone="amber" isAlert title="Not rejected yet" message={message}>
      {twin?.cameFirst && twin.reason === 'duplicate' ? (
        <BannerAction
          label="Reopen the first, reject this"
          onPress={() => onReject(rejection, { id: twin.id, revision: twin.revision })}
        />
      ) : null}
      <BannerAction label="Reject this one too" onPress={() => onReject({ ...rejection, despiteRejectedTwin: true })} />
    </Banner>
  );
}
