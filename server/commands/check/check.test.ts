import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import { dateInZone } from '../../../src/utils/domain/calendarDate';
import { startAirwallexStandIn } from '../../platform/services/airwallex/standIn/standIn';
import { Client } from '../../testing/client';
import { runCommand, startServe } from '../../testing/command';
import { createStorage } from '../../testing/database/storage';
import { startBedrockStandIn } from '../../testing/standIns/bedrockStandIn';
import { bucketEnvironment } from '../../testing/standIns/bucketSettings';
import { useBucketStandIn } from '../../testing/standIns/bucketStandIn';
import { useSeaweed, WEED } from '../../testing/standIns/seaweed';
import { MAIL_PASSWORD, useSecuredMailbox } from '../../testing/standIns/securedMailbox';
import { serviceEnvironment } from '../../testing/testServer';

const TO = 'operator@example.com';
const never = () => new Promise(() => {});

const check = (environment, ...flags) => runCommand(['check', ...flags], environment);

const mailEnvironment = (mailbox, password = MAIL_PASSWORD) => ({
  SMTP_URL: mailbox.urlWith(password),
  MAIL_FROM: 'rewards@example.com',
  NODE_EXTRA_CA_CERTS: mailbox.certificateFile,
});

/** Mail, Airwallex and Bedrock, all working. */
async function useServices(mailChanges) {
  const [mailbox, airwallex, bedrock] = await Promise.all([
    useSecuredMailbox(mailChanges),
    startAirwallexStandIn(),
    startBedrockStandIn(),
  ]);
  onTestFinished(() => Promise.all([airwallex.stop(), bedrock.stop()]));
  bedrock.answerWith({
    input: { storeName: 'Corner Market', purchaseDate: dateInZone(new Date(), 'UTC'), totalCents: 1048, lines: [] },
  });
  const environment = {
    // For AWS's keys, so that the SDK goes looking for none.
    ...bucketEnvironment('', ''),
    ...serviceEnvironment({}, airwallex.settings),
    ...mailEnvironment(mailbox),
    BEDROCK_MODEL_ID: 'test-model',
    AWS_ENDPOINT_URL_BEDROCK_RUNTIME: bedrock.endpoint,
  };
  return { mailbox, airwallex, bedrock, environment };
}

test('with nothing configured it says so, and a mail that cannot be sent is an error', async () => {
  const { code, output } = await check({});
  expect([code, output.match(/: not configured/g).length]).toEqual([0, 4]);
  expect(await check({}, '--mail-to', TO)).toMatchObject({ code: 1, output: expect.stringContaining('SMTP_URL') });
});

test('working services pass: a mail over STARTTLS, every page of transfers, a drawn receipt, and no money moves', async () => {
  const { mailbox, airwallex, bedrock, environment } = await useServices();
  for (let count = 0; count < 230; count++) {
    const metadata = JSON.stringify({ user_id: randomUUID() });
    airwallex.books.addTransfer({
      request_id: randomUUID(),
      beneficiary_id: 'b',
      transfer_amount: '1.00',
      created_at: new Date().toISOString(),
      metadata,
    });
  }
  const { code, output } = await check(environment, '--mail-to', TO);

  expect(output).toMatch(/Mail: OK.*\nAirwallex: OK.*230 transfers.*\nBedrock: OK/);
  expect(code).toBe(0);
  expect(mailbox).toMatchObject({ signIns: [true], recipients: [TO] });
  expect(bedrock.requests).toHaveLength(1);
  expect([airwallex.callCount('createTransfer'), airwallex.callCount('createBeneficiary')]).toEqual([0, 0]);

  expect((await check(mailEnvironment(mailbox))).output).toContain('No mail was sent');
  expect(mailbox).toMatchObject({ signIns: [true, true], recipients: [TO] });
});

test('each refusal says what to mend, hides no other, and prints no secret', async () => {
  const { mailbox, bedrock, environment } = await useServices();
  const bucket = await useBucketStandIn();
  bucket.faultFor = () => 'NoSuchBucket';
  bedrock.answerWith({ status: 403, exception: 'AccessDeniedException' });
  const mistaken = { ...mailEnvironment(mailbox, 'secret-one'), AIRWALLEX_API_KEY: 'secret-two' };
  const { code, output } = await check({ ...environment, ...bucket.environment, ...mistaken });

  expect(code).toBe(1);
  for (const advice of ['password in SMTP_URL', 'AIRWALLEX_API_KEY', 'bedrock:InvokeModel', 'Make the bucket'])
    expect(output).toContain(advice);
  expect(output).not.toContain('secret');
});

test('what is let in but does not work is a failure too', async () => {
  const { airwallex, bedrock, environment } = await useServices();
  // It checks no signature, as a public bucket would not.
  const bucket = await useBucketStandIn();
  airwallex.injectFault('listTransfers', { status: 403, body: { code: 'forbidden' } });
  bedrock.answerWith({ input: { storeName: null, purchaseDate: null, totalCents: 999, lines: [] } });
  const { output } = await check({ ...environment, ...bucket.environment, NODE_EXTRA_CA_CERTS: undefined });

  for (const advice of [
    'NODE_EXTRA_CA_CERTS',
    'Let the API key read transfers',
    'read no date and $9.99',
    'Block public access',
  ]) {
    expect(output).toContain(advice);
  }
  expect(bucket.objects.size).toBe(0);
});

test('a bucket that only marks photos as deleted fails', async () => {
  const bucket = await useBucketStandIn();
  bucket.hidesVersions = true;
  const { code, output } = await check(bucket.environment);
  expect([code, output]).toEqual([1, expect.stringMatching(/only marked.*s3:DeleteObjectVersion/s)]);
});

test('the firewall is not blamed for an answer, however odd', async () => {
  const { airwallex, bedrock, environment } = await useServices({ onConnect: (_, done) => done(new Error('Go away')) });
  const bucket = await useBucketStandIn();
  bucket.faultFor = () => 'NotImplemented';
  airwallex.injectFault('listTransfers', { status: 404, body: {} });
  bedrock.answerWith({ status: 408, exception: 'ModelTimeoutException' });
  const { output } = await check({ ...environment, ...bucket.environment });
  expect([output.match(/FAILED/g).length, output]).toEqual([4, expect.not.stringContaining('firewall')]);
});

test('services that hang are each given up on, and the command ends', async () => {
  const { airwallex, bedrock, environment } = await useServices({ onConnect: () => {} });
  const bucket = await useBucketStandIn();
  bucket.faultFor = () => 'hang';
  airwallex.injectFault('login', never);
  bedrock.answerWith({ text: '', after: never() });
  const { code, output } = await check({ ...environment, ...bucket.environment }, '--mail-to', TO);

  expect([code, output.match(/FAILED.*\n.*firewall/g)?.length], output).toEqual([1, 4]);
});

test.skipIf(!WEED)('a real, private bucket passes, and nothing is left in it', async () => {
  const { environment, paths } = await useSeaweed();
  expect(await check(environment)).toMatchObject({ code: 0, output: expect.stringContaining('Photo bucket: OK') });
  expect(await paths()).toEqual([]);
});

describe('mail with a password', () => {
  test('the password is never sent in the clear, unless the operator says so', async () => {
    const mailbox = await useSecuredMailbox({ disabledCommands: ['STARTTLS'], allowInsecureAuth: true });
    const environment = mailEnvironment(mailbox);
    const { output } = await check(environment, '--mail-to', TO);
    expect(mailbox.signIns).toEqual([]);
    expect(output).toContain('requireTLS=false');

    await check({ ...environment, SMTP_URL: `${environment.SMTP_URL}?requireTLS=false` }, '--mail-to', TO);
    expect(mailbox).toMatchObject({ signIns: [false], recipients: [TO] });
  });

  test('a server sends its sign-in codes over STARTTLS', async () => {
    const [mailbox, storage] = await Promise.all([useSecuredMailbox(), createStorage()]);
    const server = await startServe({ ...storage.environment, ...mailEnvironment(mailbox) });
    onTestFinished(() => server.stop().then(storage.remove));
    await new Client(server.url).ok('POST', '/auth/code', { email: TO });
    expect(mailbox).toMatchObject({ signIns: [true], recipients: [TO] });
  });
});
