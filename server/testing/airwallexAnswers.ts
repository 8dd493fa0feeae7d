import { type Answer, invalid } from '../services/airwallex/standIn/operations';

function answer(status: number, code: string): Answer {
  return { status, body: { code, message: 'The request was not carried out.' } };
}

/** Errors that Airwallex, or a gateway in front of it, can give in place of doing the work. */
export const ANSWERS = {
  refusal: invalid('beneficiary_id'),
  emptyWallet: answer(400, 'balance_insufficient'),
  expiredToken: answer(401, 'credentials_expired'),
  stillRunning: answer(409, 'request_pending'),
  rateLimit: answer(429, 'too_many_requests'),
  outage: answer(503, 'service_unavailable'),
  gatewayRefusal: { status: 400, body: 'Bad Request' },
  nonsense: { status: 200, body: { unexpected: true } },
} satisfies Record<string, Answer>;
