import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { bucketEnvironment } from './bucketSettings';

const REFUSALS = { AccessDenied: 403, NoSuchBucket: 404, NoSuchKey: 404, NotImplemented: 501, SlowDown: 503 };
const LISTED_AT_ONCE = 2;

/** `stall` and `cut` strike in the middle of a photo. `lose the reply` does the work first. */
export type BucketFault = keyof typeof REFUSALS | 'hang' | 'stall' | 'cut' | 'lose the reply' | 'corrupt';

export type BucketStandIn = {
  environment: Record<string, string>;
  /** By path, which begins with the bucket's name. */
  objects: Map<string, Buffer>;
  /** With this, a deletion only adds a marker, and the versions cannot be listed. */
  hidesVersions?: boolean;
  /** Asked before each request is served. */
  faultFor?: (method?: string, path?: string) => BucketFault | undefined | Promise<BucketFault | undefined>;
};

function refuse(response: ServerResponse, code: keyof typeof REFUSALS): void {
  response.writeHead(REFUSALS[code], { 'content-type': 'application/xml' });
  response.end(`<?xml version="1.0" encoding="UTF-8"?><Error><Code>${code}</Code><Message>Refused.</Message></Error>`);
}

function give(response: ServerResponse, object: Buffer, fault?: BucketFault): void {
  response.writeHead(200, { 'content-length': object.length });
  if (fault !== 'stall' && fault !== 'cut') response.end(fault === 'corrupt' ? Buffer.alloc(object.length) : object);
  else response.write(object.subarray(0, 1), () => fault === 'cut' && response.destroy());
}

/** In small pages, so that a few photos make several. */
function list(response: ServerResponse, bucketPath: string, paths: string[], query: URLSearchParams): void {
  const keys = paths
    .flatMap((path) => (path.startsWith(bucketPath) ? path.slice(bucketPath.length) : []))
    .filter((key) => key.startsWith(query.get('prefix') ?? '') && key > (query.get('continuation-token') ?? ''))
    .sort();
  const page = keys.slice(0, LISTED_AT_ONCE);
  const next = keys.length > page.length ? `<NextContinuationToken>${page.at(-1)}</NextContinuationToken>` : '';
  const contents = page.map((key) => `<Contents><Key>${key}</Key></Contents>`).join('');
  response.end(`<ListBucketResult>${contents}${next}</ListBucketResult>`);
}

/** Enough of S3 to fail in chosen ways. It checks no signature (SeaweedFS does), and like some stores takes no CRC32. */
export async function useBucketStandIn(): Promise<BucketStandIn> {
  const objects: BucketStandIn['objects'] = new Map();

  async function serve(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const [path = '', body] = [request.url?.split('?')[0], await buffer(request)];
    const fault = await standIn.faultFor?.(request.method, path);
    if (fault === 'hang') return;
    if (fault && fault in REFUSALS) return refuse(response, fault as keyof typeof REFUSALS);
    if (request.headers['x-amz-checksum-crc32'] || request.headers['x-amz-checksum-mode'])
      return refuse(response, 'NotImplemented');
    if (request.url?.includes('versions')) return refuse(response, 'AccessDenied');
    const query = new URLSearchParams(request.url?.split('?')[1]);
    if (query.has('list-type')) return list(response, path, [...objects.keys()], query);
    if (request.method === 'DELETE' && standIn.hidesVersions) response.setHeader('x-amz-delete-marker', 'true');
    if (request.method === 'GET') {
      const object = objects.get(path);
      return object ? give(response, object, fault) : refuse(response, 'NoSuchKey');
    }
    if (request.method === 'PUT') objects.set(path, body);
    else objects.delete(path);
    if (fault === 'lose the reply') response.destroy();
    else response.writeHead(request.method === 'PUT' ? 200 : 204).end();
  }

  const server = createServer((request, response) => serve(request, response).catch(() => response.destroy()));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const endpoint = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const standIn: BucketStandIn = { environment: bucketEnvironment(endpoint, 'photos'), objects };
  return standIn;
}
