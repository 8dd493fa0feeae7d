import type { Claim } from '../../../../src/utils/domain/schemas/submissions';
import type { Db } from '../../../platform/database/tables';
import { storeReading } from '../../reading/stored/storedReadings';
import { printedReading } from '../../submissions/testing/printedReading';

export const AS_DUPLICATE = { reason: 'duplicate', note: 'This has already been submitted.' };

/** Has a photo read as a paper of that day. Each number below 240 gives a paper of its own. */
export function readAsPaper(
  db: Db,
  { photoKey, purchaseDate }: Pick<Claim['receipt'], 'photoKey' | 'purchaseDate'>,
  paper: number,
): Promise<void> {
  const time = `${10 + Math.floor(paper / 20)}:${String((paper % 20) * 3).padStart(2, '0')}`;
  return storeReading(db, photoKey, 'receipt', printedReading({ date: purchaseDate, time, taxCents: paper }));
}
