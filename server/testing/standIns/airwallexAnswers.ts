import { type Answer, invalid } from '../../platform/services/airwallex/standIn/operations';
import type { Fault } from '../../platform/services/airwallex/standIn/standIn';

function answer(status: number, code: string): Answer {
  return { status, body: { code, message: 'The request was not carried out.' } };
}

/** Such as `amount_below_transfer_method_limit`. */
export function finalRefusal(code: string): Answer {
  return answer(400, code);
}

/** Errors that Airwallex, or a gateway in front of it, can give in place of doing the work. */
export const ANSWERS = {
  refusal: invalid('beneficiary_id'),
  tooSmall: finalRefusal('amount_below_transfer_method_limit'),
  emptyWallet: answer(400, 'balance_insufficient'),
  expiredToken: answer(401, 'credentials_expired'),
  stillRunning: answer(409, 'request_pending'),
  rateLimit: answer(429, 'too_many_requests'),
  outage: answer(503, 'service_unavailable'),
  outageAs400: answer(400, 'service_unavailable'),
  unlistedCode: answer(400, 'operation_failed'),
  outageThenTransfer: { ...answer(400, 'service_unavailable'), isLate: true },
  gatewayRefusal: { status: 400, body: 'Bad Request' },
  nonsense: { status: 200, body: { unexpected: true } },
} satisfies Record<string, Fault>;
