import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { useServer } from '../testing/useServer';

test.each([
  ['broken JSON', 'POST', '/claims', '{"id":', 400, 'bad_request'],
  ['a list in place of an object', 'POST', '/claims', [], 422, 'invalid'],
  ['no body', 'POST', '/claims', undefined, 422, 'invalid'],
  ['an id that is no UUID', 'GET', '/claims/%00', undefined, 404, 'not_found'],
  ['a path that climbs', 'GET', '/photos/..%2Fdatabase.sqlite', undefined, 404, 'not_found'],
  ['a broken address', 'GET', '/claims/%zz', undefined, 400, 'bad_request'],
  ['an unknown route', 'GET', '/nothing', undefined, 404, 'not_found'],
])('%s gets an error with a code and a sentence', async (_, method, path, body, status, code) => {
  const shopper = await (await useServer()).signIn();
  expect(await shopper.send(method, path, body)).toMatchObject({
    status,
    body: { code, message: expect.stringMatching(/^[A-Z].*\.$/) },
  });
});

test('a fault in the database is logged, and its detail is not sent', async () => {
  const server = await useServer();
  await server.context.db.schema.alterTable('program').renameTo('gone').execute();
  const { status, body } = await server.stranger.send('GET', '/health');
  expect([status, body]).toEqual([500, { code: 'server_error', message: expect.not.stringContaining('program') }]);
  expect(server.logLines.join()).toContain('Request failed');
});

test('replies are never cached, and carry no column beyond their schema', async () => {
  const shopper = await (await useServer()).signIn();
  const { headers, body } = await shopper.send('POST', '/claims', await shopper.claimRequest());
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
  expect(body).not.toHaveProperty('storeKey');
});

test('the web app is served at the root under a policy that allows only what it needs', async () => {
  const webDir = await mkdtemp(join(tmpdir(), 'web-'));
  onTestFinished(() => rm(webDir, { recursive: true }));
  const script = `index-${'0'.repeat(32)}.js`;
  for (const name of ['index.html', script]) await writeFile(join(webDir, name), name);
  const { stranger } = await useServer({ webDir });

  const { headers, body } = await stranger.send('GET', '/');
  expect([body.toString(), headers.get('cache-control')]).toEqual(['index.html', 'no-cache']);
  expect(headers.get('content-security-policy').split(';')).toEqual(
    expect.arrayContaining([
      "script-src 'self' 'wasm-unsafe-eval'",
      "connect-src 'self' https://world.openfoodfacts.org",
      "frame-ancestors 'none'",
    ]),
  );
  expect((await stranger.send('GET', `/${script}`)).headers.get('cache-control')).toContain('immutable');
  expect((await stranger.send('GET', '/missing.js')).body.code).toBe('not_found');
});

test('OpenAPI describes bodies, replies and which routes need the token', async () => {
  const { paths } = await (await useServer()).stranger.ok('GET', '/openapi.json');
  const { requestBody, responses, security } = paths['/claims'].post;
  expect(requestBody.content['application/json'].schema.required).toEqual(['id', 'receipt', 'items']);
  expect(responses[200].content['application/json'].schema.properties).toHaveProperty('rewardCents');
  expect([security, paths['/program'].get.security]).toEqual([[{ token: [] }], []]);
  expect(paths['/photos'].post.requestBody.content['multipart/form-data'].schema.required).toEqual(['photo']);
});
