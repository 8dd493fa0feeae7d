import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';

export type ProductFields = { product_name?: unknown; brands?: unknown; image_front_url?: unknown };

/** A text body goes out as HTML, and anything else as JSON. With `after`, the reply waits for that promise. */
type ProductReply = { status?: number; body: unknown; after?: Promise<unknown> };

export type ProductStandIn = {
  port: number;
  requests: { url: URL; headers: IncomingHttpHeaders }[];
  add(code: string, product: ProductFields, after?: Promise<unknown>): void;
  replyTo(code: string, reply: ProductReply): void;
  close(): Promise<void>;
};

/** Open Food Facts ignores leading zeros. */
function normalized(code: string): string {
  return code.replace(/^0+/, '');
}

/** Open Food Facts' product route on loopback. A product that was not added is not found. */
export async function startProductStandIn(): Promise<ProductStandIn> {
  const replies = new Map<string, ProductReply>();
  const requests: ProductStandIn['requests'] = [];

  const server = createServer(async (request, response) => {
    const url = new URL(request.url ?? '/', 'http://localhost');
    requests.push({ url, headers: request.headers });
    const code = /^\/api\/v2\/product\/(\d+)\.json$/.exec(url.pathname)?.[1] ?? '';
    const notFound: ProductReply = { status: 404, body: { code, status: 0, status_verbose: 'product not found' } };
    const { status = 200, body, after } = replies.get(normalized(code)) ?? notFound;
    await after;
    const isHtml = typeof body === 'string';
    response.writeHead(status, {
      'Access-Control-Allow-Origin': '*',
      'Content-Type': isHtml ? 'text/html' : 'application/json',
    });
    response.end(isHtml ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const replyTo: ProductStandIn['replyTo'] = (code, reply) => replies.set(normalized(code), reply);
  return {
    port: (server.address() as AddressInfo).port,
    requests,
    replyTo,
    add: (code, product, after) => replyTo(code, { body: { code, status: 1, product }, after }),
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
