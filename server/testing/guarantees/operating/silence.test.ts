import { expect, onTestFinished, test } from 'vitest';
import { startServe } from '../../command';
import { POSTGRES_URL } from '../../database/storage';
import { useStorage } from '../../database/useDatabase';
import { useTcpProxy } from '../../standIns/tcpProxy';
import { useServer } from '../../useServer';

test.runIf(POSTGRES_URL)(
  'a connection that goes silent before its commit holds up only its shopper, and not for long',
  async () => {
    const proxy = await useTcpProxy((await useStorage()).DATABASE_URL);
    const server = await useServer({ environment: { DATABASE_URL: proxy.url } });
    const [stuck, other] = [await server.signIn(), await server.signIn()];
    const [claim, otherClaim] = [await stuck.claimRequest(), await other.claimRequest()];

    const silenced = proxy.silenceAt('commit');
    const first = stuck.send('POST', '/claims', claim);
    await silenced;
    let answered = 0;
    const retries = Array.from({ length: 40 }, (_, index) =>
      (index % 2
        ? stuck.send('POST', '/claims', claim)
        : stuck.send('PATCH', '/me', { displayName: 'New Name' })
      ).finally(() => answered++),
    );
    await stuck.ok('GET', '/home');
    await other.ok('POST', '/claims', otherClaim);
    await other.ok('GET', '/health');
    expect(answered).toBe(0);

    expect(await first).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    for (const { status } of await Promise.all(retries)) expect([200, 503]).toContain(status);
    await stuck.ok('POST', '/claims', claim);
    expect((await stuck.ok('GET', '/home')).latest).toMatchObject([{ id: claim.id }]);
  },
);

test.runIf(POSTGRES_URL)('SIGTERM exits with 0 when every connection has gone silent', async () => {
  const environment = await useStorage();
  const proxy = await useTcpProxy(environment.DATABASE_URL);
  const server = await startServe({ ...environment, DATABASE_URL: proxy.url });
  onTestFinished(() => server.stop('SIGKILL'));
  await proxy.silenceAt('requested');
  proxy.silenceAll();
  expect(await server.stop('SIGTERM')).toBe(0);
});
