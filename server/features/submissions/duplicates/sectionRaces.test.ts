import { expect, test } from 'vitest';
import { useProcesses } from '../../../testing/guarantees/support/processes';
import { twoProcesses } from '../../../testing/guarantees/support/racing';
import { uniquePhoto } from '../../../testing/inputs/fixtures';

const built = useProcesses();
const RECEIPTS = 12;

test('of claims that race with one picture, first in some and further down in others, one wins', async () => {
  const { server, race } = await twoProcesses(built);
  const claimOf = async (photos) => {
    const shopper = await server.signIn();
    const [photoKey, ...morePhotoKeys] = await Promise.all(photos.map((photo) => shopper.upload(photo)));
    const items = [{ upcPhotoKey: photoKey, datePhotoKey: photoKey }];
    return [shopper, 'POST', '/claims', await shopper.claimRequest({ receipt: { photoKey, morePhotoKeys }, items })];
  };
  const requests = [];
  for (let receipt = 0; receipt < RECEIPTS; receipt++) {
    const [a, b] = [await uniquePhoto(), await uniquePhoto()];
    requests.push(...(await Promise.all([[a, b], [b], [b, a]].map(claimOf))));
  }
  expect((await race(requests)).counts).toEqual({ won: RECEIPTS, duplicate_receipt: 2 * RECEIPTS });
});
