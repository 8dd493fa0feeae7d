import { z } from 'zod';
import { readRecord, removeRecord, writeRecord } from '../../utils/device/deviceStorage';
import { newId } from '../../utils/device/newId';
import type { Payout } from '../../utils/domain/schemas/payouts';
import { type Result, STORAGE_FAILED } from './failure';
import type { SessionClient } from './http';

function keyOf(userId: string): string {
  return `withdrawal:${userId}`;
}

/** The id is stored until the server answers, so a retry, even after a restart, repeats the same withdrawal. */
export async function withdrawOnce(client: SessionClient, userId: string): Promise<Result<Payout>> {
  const id = (await readRecord(keyOf(userId), z.string())) ?? newId();
  try {
    await writeRecord(keyOf(userId), id);
  } catch {
    return { error: STORAGE_FAILED };
  }
  const result = await client.call<Payout>({ method: 'POST', url: '/payouts', data: { id } });
  if (result.data) await forgetWithdrawalAmong([result.data], userId);
  return result;
}

/** Once the shopper can see the payout, the next press means a new withdrawal. */
export async function forgetWithdrawalAmong(payouts: Payout[], userId: string): Promise<void> {
  const id = await readRecord(keyOf(userId), z.string());
  if (payouts.some((payout) => payout.id === id)) await removeRecord(keyOf(userId));
}
