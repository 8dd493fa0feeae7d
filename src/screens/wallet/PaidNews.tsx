import { type ReactElement, useEffect, useState } from 'react';
import { z } from 'zod';
import { Celebration } from '../../components/feedback/Celebration';
import { readRecord, writeRecord } from '../../utils/device/storage/deviceStorage';
import { formatCents } from '../../utils/domain/money/money';
import type { Payout } from '../../utils/domain/schemas/payouts';
import { describeAccount } from '../../utils/format/payoutAccount';

const TOLD_KEY = 'lastPaidNews';
/** On a new device, an older payout is history. */
const NEWS_FOR_MS = 7 * 86_400_000;

/** Tells of the newest payout once on each device, when it is first seen to be paid. */
export function PaidNews({ newest }: { newest: Payout | undefined }): ReactElement | null {
  const [toldId, setToldId] = useState<string>();
  const isNews = newest?.status === 'paid' && Date.now() - Date.parse(newest.paidAt ?? '') < NEWS_FOR_MS;
  const paidId = isNews ? newest.id : undefined;
  useEffect(() => {
    if (!paidId) return;
    readRecord(TOLD_KEY, z.string()).then((lastId) => {
      if (lastId === paidId) return;
      setToldId(paidId);
      // If this cannot be stored, the news is only told again.
      writeRecord(TOLD_KEY, paidId).catch(() => {});
    });
  }, [paidId]);

  if (!isNews || toldId !== paidId) return null;
  const bank = newest.account ? describeAccount(newest.account) : 'bank';
  return (
    <Celebration title={`${formatCents(newest.amountCents)} is yours`} message={`It has been sent to your ${bank}.`} />
  );
}
