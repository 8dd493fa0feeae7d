import { z } from 'zod';
import type { AirwallexSettings } from '../../settings/settings';
import { MINUTE_MS, SECOND_MS } from '../../time';

const API_VERSION = '2025-06-30';
const TIMEOUT_MS = 8 * SECOND_MS;
/** Tokens last 30 minutes. */
const TOKEN_REUSED_FOR_MS = 25 * MINUTE_MS;

const VALIDATION_CODES = ['validation_failed', 'invalid_argument'];
/** Refusals of a transfer that is well formed, which would be given again however often it was asked for. */
const LIMIT_CODES = new Map<string, TransferLimit>([
  ['amount_below_transfer_method_limit', 'too_small'],
  ['amount_beneficiary_receives_below_limit', 'too_small'],
  ['transfer_amount_below_account_limit', 'too_small'],
  ['amount_beneficiary_receives_above_cumulative_limit', 'too_large'],
  ['transfer_amount_above_account_limit', 'too_large'],
  ['beneficiary_type_unsupported', 'account_type'],
]);
const OUR_FIELDS = /^(transfer_|source_|fee_|payer|reason|reference|request_id|metadata)/;

export type TransferLimit = 'too_small' | 'too_large' | 'account_type';

const optionalText = z.string().optional().catch(undefined);
const causeSchema = z.object({ code: optionalText, source: optionalText });
const errorSchema = causeSchema
  .extend({ details: z.object({ errors: z.array(causeSchema).catch([]) }).catch({ errors: [] }) })
  .catch({ details: { errors: [] } });

/** Airwallex answered a call with an error. Its own wording can quote bank details, so only codes and field names are kept. */
export class AirwallexRefusal extends Error {
  readonly codes: string[];
  /** The request's fields that it names, such as `beneficiary.address.postcode`. */
  readonly sources: string[];

  constructor(
    readonly status: number,
    body: unknown,
  ) {
    const { details, ...top } = errorSchema.parse(body);
    const causes = [top, ...details.errors];
    const codes = causes.flatMap((cause) => cause.code ?? []);
    const sources = causes.flatMap((cause) => cause.source ?? []);
    super(['Airwallex answered', status, ...codes, ...sources].join(' '));
    this.codes = codes;
    this.sources = sources;
  }

  /** With `limit`, the only answers known to mean that nothing was done. Airwallex also gives a 400 for outages of its own. */
  get isValidationFailure(): boolean {
    return this.status === 400 && VALIDATION_CODES.includes(this.codes[0] ?? '');
  }

  /** Its code comes alone, or among the causes of a validation failure. */
  get limit(): TransferLimit | undefined {
    if (this.status !== 400) return undefined;
    const codes = this.isValidationFailure ? this.codes : this.codes.slice(0, 1);
    return codes.map((code) => LIMIT_CODES.get(code)).find(Boolean);
  }

  get isNotFound(): boolean {
    return this.status === 404 || this.codes.some((code) => code.endsWith('not_found'));
  }

  /** It names the beneficiary or no field at all, and not a field that the server chose. */
  get faultsBankDetails(): boolean {
    return this.isValidationFailure && !this.sources.some((source) => OUR_FIELDS.test(source));
  }
}

type Call = (method: 'GET' | 'POST', path: string, body?: object) => Promise<unknown>;

export type Transport = {
  call: Call;
  /** The later of our clock and the date of Airwallex's last answer, so that a slow clock hides no transfer. */
  latestMs(): number;
};

export function createTransport(settings: AirwallexSettings, now: () => Date): Transport {
  let answeredAtMs = 0;
  let login: { token: Promise<string>; expiresAtMs: number } | undefined;

  async function send(method: string, path: string, headers: Record<string, string>, body?: object): Promise<unknown> {
    const response = await fetch(new URL(`/api/v1${path}`, settings.baseUrl), {
      method,
      headers: { ...headers, 'x-api-version': API_VERSION, ...(body && { 'content-type': 'application/json' }) },
      body: body && JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    answeredAtMs = Date.parse(response.headers.get('date') ?? '') || answeredAtMs;
    // A parse error would quote the reply. Callers check its shape anyway.
    const reply = await response.json().catch(() => undefined);
    if (!response.ok) throw new AirwallexRefusal(response.status, reply);
    return reply;
  }

  async function logIn(): Promise<string> {
    try {
      const reply = await send('POST', '/authentication/login', {
        'x-client-id': settings.clientId,
        'x-api-key': settings.apiKey,
      });
      return z.object({ token: z.string() }).parse(reply).token;
    } catch (error) {
      login = undefined;
      // A plain error, so that a refused login is never taken for a refusal of the call that needed it.
      throw new Error(`Could not log in to Airwallex: ${(error as Error).message}`, { cause: (error as Error).cause });
    }
  }

  const sendWithToken: Call = async (method, path, body) => {
    if (!login || login.expiresAtMs <= now().getTime()) {
      login = { token: logIn(), expiresAtMs: now().getTime() + TOKEN_REUSED_FOR_MS };
    }
    return send(method, path, { authorization: `Bearer ${await login.token}` }, body);
  };

  const call: Call = (method, path, body) =>
    sendWithToken(method, path, body).catch((error: unknown) => {
      if (!(error instanceof AirwallexRefusal && error.status === 401)) throw error;
      login = undefined;
      return sendWithToken(method, path, body);
    });

  return { call, latestMs: () => Math.max(now().getTime(), answeredAtMs) };
}
