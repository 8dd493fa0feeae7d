import { countOf } from '../../../src/utils/domain/wording/wording';
import { createAirwallexClient } from '../../platform/services/airwallex/client';
import type { AirwallexSettings } from '../../platform/settings/settings';
import { DAY_MS, shifted } from '../../platform/time';
import { type Finding, failure } from './finding';

const ADVICE: [RegExp, string][] = [
  [
    /log in.* 40[013]/,
    'Check AIRWALLEX_CLIENT_ID and AIRWALLEX_API_KEY, that they are for the host in AIRWALLEX_BASE_URL, and any list of allowed addresses.',
  ],
  [/answered 40[13]/, 'Let the API key read transfers. No payout is sent until they can be listed.'],
  [/answered (429|5)/, 'Airwallex is busy or down. Try again later.'],
];

/** Signs in and lists. It makes no beneficiary and no transfer. */
export async function checkAirwallex(settings: AirwallexSettings): Promise<Finding> {
  const ids = new Set<string>();
  try {
    const airwallex = createAirwallexClient(settings, () => new Date());
    for await (const page of airwallex.listTransfers(shifted(new Date(), -DAY_MS)))
      for (const { id } of page) ids.add(id);
  } catch (error) {
    return failure(error, ADVICE, 'Check AIRWALLEX_BASE_URL, which has no /api/v1.');
  }
  return {
    said: `Signed in, and listed ${countOf(ids.size, 'transfer')} from the last two days. The wallet's funds and the webhook are not tried.`,
  };
}
