import { join } from 'node:path';
import { type AirwallexClient, createAirwallexClient } from '../services/airwallex/client';
import { startAirwallexStandIn } from '../services/airwallex/standIn/standIn';
import type { Settings } from '../settings';
import { SECOND_MS } from '../time';

const TRIAL_PAYS_AFTER_MS = 2 * SECOND_MS;

/** A trial with no Airwallex settings talks to the stand-in, which keeps its transfers in the data folder. */
export async function connectAirwallex(
  settings: Pick<Settings, 'dataDir' | 'airwallex'>,
  now: () => Date,
): Promise<{ airwallex: AirwallexClient; stop(): Promise<void> }> {
  if (settings.airwallex) return { airwallex: createAirwallexClient(settings.airwallex, now), stop: async () => {} };
  const file = join(settings.dataDir, 'trial-payouts.sqlite');
  const standIn = await startAirwallexStandIn({ file, now, paysAfterMs: TRIAL_PAYS_AFTER_MS });
  return { airwallex: createAirwallexClient(standIn.settings, now), stop: standIn.stop };
}
