import type { ErrorBody } from '../../src/utils/domain/schemas/errors';
import type { Approval, Revised } from '../../src/utils/domain/schemas/review';

/** `body` is typed as success and failure at once, so that a test can read whichever it expects. */
export type Reply<Body> = { status: number; headers: Headers; body: Body & ErrorBody };

/** Talks to a server as the app does. */
export class Client {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  async send<Body = unknown>(
    method: string,
    path: string,
    body?: unknown,
    extraHeaders: Record<string, string> = {},
  ): Promise<Reply<Body>> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...extraHeaders,
      },
      body: isJson && typeof body !== 'string' ? JSON.stringify(body) : (body as FormData | string | undefined),
    });
    const isJsonReply = response.headers.get('content-type')?.includes('json');
    const received = isJsonReply ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: received as Body & ErrorBody };
  }

  /** The body of a request that has to succeed. */
  async ok<Body = unknown>(method: string, path: string, body?: unknown): Promise<Body> {
    const reply = await this.send<Body>(method, path, body);
    if (reply.status >= 300) throw new Error(`${method} ${path} gave ${reply.status}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  tryToApprove({ id }: { id: string }, approval?: Approval): Promise<Reply<Revised>> {
    return this.send('POST', `/review/${id}/approve`, approval);
  }

  approve({ id }: { id: string }, approval?: Approval): Promise<Revised> {
    return this.ok('POST', `/review/${id}/approve`, approval);
  }
}
