import { expect, test } from 'vitest';
import { needsSamples, readSample } from '../../../testing/inputs/samples';
import { useServer } from '../../../testing/useServer';

test.each(['(01)90614141000411(3202)000150(15)270106', '01 90614141000411 3202 000150 15 270106'])(
  'a claim and a Shelfie take %j as it is printed',
  async (upc) => {
    const shopper = await (await useServer()).signIn();
    expect((await shopper.claim({ items: [{ upc }] })).items[0].upc).toBe('90614141000411');
    expect((await shopper.shelfie({ upc })).upc).toBe('90614141000411');
  },
);

test.each([
  ['4133', /produce code/],
  ['9710036000291452001994', /markdown code/],
])('%s is refused as a barcode, with its cause', async (upc, cause) => {
  const shopper = await (await useServer()).signIn();
  expect(await shopper.send('POST', '/claims', await shopper.claimRequest({ items: [{ upc }] }))).toMatchObject({
    status: 422,
    body: { fields: [{ path: 'items.0.upc', message: expect.stringMatching(cause) }] },
  });
});

test.for([
  ['databar.jpg', '00614141000128', null],
  ['datamatrix.jpg', '00614141000128', '2027-01-06'],
  ['gs1-128.jpg', '90614141000411', '2027-01-06'],
  ['upca.jpg', '00036000291452', null],
])('the still %s is read', async ([name, upc, bestByDate], context) => {
  needsSamples(context);
  const shopper = await (await useServer()).signIn();
  const photoKey = await shopper.upload(readSample(`field/${name}`));
  expect(await shopper.ok('POST', '/barcodes/read', { photoKey })).toMatchObject({
    upc,
    bestByDate,
    isDateInCode: bestByDate !== null,
  });
});
