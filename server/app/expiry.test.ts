import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { DAY_MS } from '../platform/time';
import { useServer } from '../testing/useServer';
import { expirySweep } from './expiry';

test('a chore that fails is named, and stops no other', async () => {
  const { context, stranger, clock } = await useServer();
  await stranger.ok('POST', '/auth/code', { email: 'pat@example.com' });
  await writeFile(join(context.settings.dataDir, 'incoming'), 'not a folder');
  clock.advance(DAY_MS);
  await expect(expirySweep.run(context)).rejects.toThrow('removeAbandonedUploads failed');
  expect(await context.db.selectFrom('passcodes').selectAll().execute()).toEqual([]);
});
