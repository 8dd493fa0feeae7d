import { join } from 'node:path';
import { type AirwallexClient, createAirwallexClient } from '../platform/services/airwallex/client';
import { startAirwallexStandIn } from '../platform/services/airwallex/standIn/standIn';
import type { Settings } from '../platform/settings/settings';
import { SECOND_MS } from '../platform/time';

const TRIAL_PAYS_AFTER_MS = 2 * SECOND_MS;

export function trialBooksFile({ dataDir }: Pick<Settings, 'dataDir'>): string {
  return join(dataDir, 'trial-payouts.sqlite');
}

/** A trial with no Airwallex settings talks to the stand-in, which keeps its transfers in the data folder. */
export async function connectAirwallex(
  settings: Pick<Settings, 'dataDir' | 'airwallex'>,
  now: () => Date,
): Promise<{ airwallex: AirwallexClient; stop(): Promise<void> }> {
  if (settings.airwallex) return { airwallex: createAirwallexClient(settings.airwallex, now), stop: async () => {} };
  const standIn = await startAirwallexStandIn({
    file: trialBooksFile(settings),
    now,
    paysAfterMs: TRIAL_PAYS_AFTER_MS,
  });
  return { airwallex: createAirwallexClient(standIn.settings, now), stop: standIn.stop };
}
