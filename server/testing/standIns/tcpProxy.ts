import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

export type TcpProxy = {
  /** The address that was given, by way of the proxy. */
  url: string;
  /** The next connection that sends `text` loses it and goes silent. Resolves once one has. */
  silenceAt(text: string): Promise<void>;
  /** Every connection goes silent, later ones included. */
  silenceAll(): void;
};

/** A silent connection passes nothing either way and is never closed, as when a network drops its packets. */
export async function useTcpProxy(targetUrl: string): Promise<TcpProxy> {
  const target = new URL(targetUrl);
  const sockets: Socket[] = [];
  let trap: { text: string; spring(): void } | undefined;
  let isAllSilent = false;

  const server = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect({ host: target.hostname, port: Number(target.port || 5432), allowHalfOpen: true });
    let isSilent = false;
    near.on('data', (bytes) => {
      if (!trap || isSilent || !bytes.includes(trap.text)) return;
      isSilent = true;
      trap.spring();
      trap = undefined;
    });
    for (const [from, to] of [
      [near, far],
      [far, near],
    ] as const) {
      sockets.push(from.setNoDelay());
      from.on('data', (bytes) => isSilent || isAllSilent || to.write(bytes));
      for (const ending of ['end', 'error']) from.on(ending, () => isSilent || isAllSilent || to.end());
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    for (const socket of sockets) socket.destroy();
  });

  return {
    url: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${(server.address() as AddressInfo).port}` }).href,
    silenceAt: (text) =>
      new Promise((spring) => {
        trap = { text, spring };
      }),
    silenceAll() {
      isAllSilent = true;
    },
  };
}
