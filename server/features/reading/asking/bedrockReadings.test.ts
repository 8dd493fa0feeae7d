import { expect, onTestFinished, test } from 'vitest';
import { createReceiptReader } from '../../../platform/services/bedrock';
import { everythingKeptBy } from '../../../testing/database/storedText';
import { uniquePhoto } from '../../../testing/inputs/fixtures';
import { clientConfigFor, startBedrockStandIn } from '../../../testing/standIns/bedrockStandIn';
import { WITH_BEDROCK } from '../../../testing/testServer';
import { useServer } from '../../../testing/useServer';

const READING = {
  storeName: 'Corner Market',
  purchaseDate: '2027-01-04',
  totalCents: 1407,
  lines: [{ name: 'MILK', priceCents: 400, quantity: 1, upc: null }],
};
const NOTHING = { storeName: null, purchaseDate: null, totalCents: null, lines: [] };

async function useReceipt(options = WITH_BEDROCK) {
  const server = await useServer(options);
  const shopper = await server.signIn();
  const photoKey = await shopper.upload();
  const read = async (answer) => {
    server.bedrock.answerWith(answer);
    const { alreadyClaimed, ownClaimId, ownClaim, unavailable, ...fields } = await shopper.ok(
      'POST',
      '/receipts/read',
      {
        photoKey,
      },
    );
    return fields;
  };
  const ocrRaw = async () =>
    JSON.parse((await server.context.db.selectFrom('photos').select('ocrRaw').executeTakeFirst()).ocrRaw);
  return { server, shopper, photoKey, read, ocrRaw };
}

test('the stored photo goes to the model, and its fields come back with the raw reply kept', async () => {
  const { server, shopper, photoKey, read, ocrRaw } = await useReceipt();
  expect(await read({ input: READING })).toEqual(READING);
  expect(server.bedrock.requests).toEqual([
    { path: '/model/test-model/converse', image: await shopper.ok('GET', `/photos/${photoKey}`), moreImages: [] },
  ]);
  expect(await ocrRaw()).toMatchObject({
    stopReason: 'tool_use',
    output: { message: { content: [{}, { toolUse: { input: READING } }] } },
  });
});

test('a failed reading can be tried again, and a good one stands', async () => {
  const { server, read } = await useReceipt();
  await read({ text: 'Too blurred.' });
  await read({ input: READING });
  expect(await read({ input: { ...READING, totalCents: 1 } })).toEqual(READING);
  expect(server.bedrock.requests).toHaveLength(2);
});

test.each([
  ['a refusal in prose', { text: 'I cannot help with that.' }],
  ['a guardrail', { input: READING, stopReason: 'guardrail_intervened' }],
  ['a reply cut short', { input: READING, stopReason: 'max_tokens' }],
  ['a malformed call', { input: READING, stopReason: 'malformed_tool_use' }],
  ['a string in place of fields', { input: 'total 14.07' }],
  ['other fields', { input: { weather: 'fine' } }],
])('%s gives empty fields, and is kept', async (_, answer) => {
  const { read, ocrRaw } = await useReceipt();
  expect(await read(answer)).toEqual(NOTHING);
  expect(await ocrRaw()).toHaveProperty('stopReason');
});

test.each([
  [403, 'AccessDeniedException'],
  [429, 'ThrottlingException'],
  [500, 'InternalServerException'],
])('a %i gives empty fields and a line in the log', async (status, exception) => {
  const { server, read } = await useReceipt();
  expect(await read({ status, exception })).toEqual(NOTHING);
  expect(server.logLines.join()).toContain(exception);
});

test('a field that makes no sense is dropped, and the rest is kept', async () => {
  const { read } = await useReceipt();
  const lines = [{ name: 'COUPON', priceCents: -50 }, 'EGGS', ...READING.lines];
  expect(
    await read({ input: { storeName: 'Corner\u0000Market', purchaseDate: '2027-13-45', totalCents: 14.07, lines } }),
  ).toEqual({ ...READING, purchaseDate: null, totalCents: null });
});

test("nothing of a card or a member is stored or given out, wherever the model's reply has it", async () => {
  const { server, read } = await useReceipt();
  const named = (name) => ({ name, priceCents: 1407 });
  const lines = [...READING.lines, ...['VISA ************7391', 'MEMBER 555000111222', 'EGGS 555000111222'].map(named)];
  await read({ text: 'It was paid for by Pat Example, with the card ending 7391.' });
  const afterProse = await everythingKeptBy(server);
  const fields = await read({ input: { ...READING, lines, cardHolder: 'Pat Example' } });

  expect(fields.lines.map(({ name }) => name)).toEqual(['MILK', 'EGGS']);
  expect(afterProse + (await everythingKeptBy(server))).not.toMatch(/Pat Example|[* ]7391|555000111222/);
});

test('a reading that 0.1.0 stored is given in the present form, and not asked for again', async () => {
  const { server, read } = await useReceipt();
  const reading = JSON.stringify({ ...READING, lines: [{ name: 'MILK', priceCents: 400 }] });
  await server.context.db.updateTable('photos').set({ reading, ocrRaw: '{}', pictureHash: null }).execute();
  expect(await read({ text: 'Too blurred.' })).toEqual(READING);
  expect(server.bedrock.requests).toEqual([]);
});

test('the model is asked once for a claim, whether or not the app asked', async () => {
  const { server, shopper, photoKey, read } = await useReceipt();
  await read({ text: 'Too blurred.' });
  await shopper.claim({ receipt: { photoKey } });
  const offline = await shopper.claim();
  server.bedrock.answerWith({ input: READING });
  const reviewer = await server.reviewer();
  const [review] = await Promise.all([reviewer.ok('GET', `/review/${offline.id}`), server.sweep()]);
  expect(review.reading).toEqual(READING);
  expect(server.bedrock.requests).toHaveLength(2);
});

test('with no model set, nothing is called', async () => {
  const { server, read } = await useReceipt({});
  expect(await read({ input: READING })).toEqual(NOTHING);
  expect(server.bedrock.requests).toEqual([]);
});

test.each([
  ['a model', {}],
  ['a search for credentials', { credentials: () => new Promise(() => {}) }],
])('%s that never answers is given up at the deadline', async (_, config) => {
  const bedrock = await startBedrockStandIn();
  onTestFinished(bedrock.stop);
  bedrock.answerWith({ input: READING, after: new Promise(() => {}) });
  const readReceipt = await createReceiptReader('test-model', { ...clientConfigFor(bedrock), ...config }, 200);
  await expect(readReceipt(await uniquePhoto())).rejects.toThrow(/abort/i);
});
