import type { Settings } from '../../platform/settings/settings';
import { checkAirwallex } from './checkAirwallex';
import { checkBedrock } from './checkBedrock';
import { checkBucket } from './checkBucket';
import { checkMail } from './checkMail';
import type { Finding } from './finding';

/** Tries them all at once. A service that is not configured has no finding. */
export function checkServices(
  { mail, airwallex, bedrockModelId, photoBucket }: Settings,
  mailTo: string | undefined,
): [service: string, finding: Promise<Finding> | undefined][] {
  return [
    ['Mail', mail && checkMail(mail, mailTo)],
    ['Airwallex', airwallex && checkAirwallex(airwallex)],
    ['Bedrock', bedrockModelId ? checkBedrock(bedrockModelId) : undefined],
    ['Photo bucket', typeof photoBucket === 'object' ? checkBucket(photoBucket) : undefined],
  ];
}
