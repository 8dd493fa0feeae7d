import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { callServer, sessionClient } from './http';

/** Stands for a later release of the server, or for something between it and the app. */
async function answering(status: number, body: unknown, headers = {}) {
  const server = createServer((_request, response) => {
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return { baseURL: `http://127.0.0.1:${server.address().port}`, url: '/claims' };
}

test.each([
  [400, false],
  [403, false],
  [409, false],
  [422, false],
  [408, true],
  [429, true],
  [500, true],
  [507, true],
])("an unknown code with status %i gives the server's words, and isTemporary is %s", async (status, isTemporary) => {
  const request = await answering(status, { code: 'from_a_later_release', message: 'Not today.', more: 1 });
  const { error } = await callServer(request, null);
  expect(error).toMatchObject({ code: 'unknown', status, message: 'Not today.', isTemporary, fields: [] });
});

test('a known code is kept, even where its fields have changed shape', async () => {
  const request = await answering(409, { code: 'daily_limit', message: 'Tomorrow.', fields: { a: 1 } });
  expect((await callServer(request, null)).error).toMatchObject({ code: 'daily_limit', fields: [] });
});

test.each([200, 201, 202])('status %i with JSON is a success', async (status) => {
  expect(await callServer(await answering(status, { id: 'a' }), null)).toEqual({ data: { id: 'a' } });
});

test.each([200, 401, 403, 404, 502, 511])("a page with status %i is not the server's answer", async (status) => {
  const { error } = await callServer(await answering(status, '<html>Accept our terms</html>'), null);
  expect(error).toMatchObject({ code: 'unreachable', isTemporary: true });
});

test("a proxy's size limit is a refusal, and its rate limit a wait", async () => {
  const tooLarge = await callServer(await answering(413, '<html>Too large</html>'), null);
  expect(tooLarge.error).toMatchObject({ code: 'too_large', isTemporary: false });
  const tooMany = await callServer(await answering(429, '<html>Slow down</html>', { 'retry-after': '30' }), null);
  expect(tooMany.error).toMatchObject({ isTemporary: true, retryAfterMs: 30_000 });
});

test.each([
  [{ code: 'session_replaced', message: 'Sign in again.' }, 1],
  ['<html>Sign in to the Wi-Fi</html>', 0],
])('a 401 of %j ends the session %i times', async (body, times) => {
  const dispatch = vi.fn();
  await sessionClient({ dispatch, getState: () => ({ session: { token: 't' } }) }).call(await answering(401, body));
  expect(dispatch).toHaveBeenCalledTimes(times);
});
