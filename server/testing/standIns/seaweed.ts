import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import {
  CreateBucketCommand,
  ListObjectsV2Command,
  ListObjectVersionsCommand,
  PutBucketVersioningCommand,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { onTestFinished, vi } from 'vitest';
import { freePort } from '../../../scripts/postgres';
import { bucketEnvironment, TEST_BUCKET_KEYS } from './bucketSettings';

/** SeaweedFS's program. Where WEED_PATH is set, tests fail without it and never skip. */
export const WEED =
  process.env.WEED_PATH ||
  (process.env.PATH ?? '')
    .split(delimiter)
    .map((folder) => join(folder, 'weed'))
    .find((file) => existsSync(file));

export type Seaweed = {
  /** The settings of a server that uses its empty bucket. */
  environment: Record<string, string>;
  /** Of every photo in the bucket. */
  paths(): Promise<string[]>;
  /** Turns versioning on, and gives a way to list the path of every version and marker of a photo. */
  keepVersions(): Promise<() => Promise<string[]>>;
};

async function loopbackPorts(): Promise<{ s3Port: number; flags: string[]; sockets: string[] }> {
  const names = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
  const ports = new Set<number>();
  while (ports.size < names.length) ports.add(await freePort());
  const [s3Port = 0] = ports;
  const flags = [...ports].map((port, index) => `-${names[index]}=${port}`);
  // It also listens on a socket for each gRPC port, at a path that no flag changes.
  const sockets = [...ports].map((port, index) => `/tmp/seaweedfs-${names[index]?.split('.')[0]}-grpc-${port}.sock`);
  return { s3Port, sockets, flags: ['-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-s3.port.iceberg=0', ...flags] };
}

/** A real S3 store for the running test alone, which refuses whatever is not signed with the test keys. */
export async function useSeaweed(): Promise<Seaweed> {
  const folder = await mkdtemp(join(tmpdir(), 'seaweed-'));
  const { accessKeyId: accessKey, secretAccessKey: secretKey } = TEST_BUCKET_KEYS;
  const identity = {
    name: 'tests',
    credentials: [{ accessKey, secretKey }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));
  const { s3Port, flags, sockets } = await loopbackPorts();
  const weed = spawn(
    WEED ?? 'weed',
    [
      `-logdir=${folder}`,
      'server',
      ...flags,
      ...['-s3', '-s3.config=s3.json', '-s3.localSocket=s3.sock', '-filer.localSocket=filer.sock'],
      ...['-dir=.', '-master.volumeSizeLimitMB=64', '-volume.max=50', '-volume.minFreeSpace=100MiB'],
      ...['-master.telemetry=false', '-master.peers=none'],
    ],
    {
      cwd: folder,
      env: { HOME: folder, AWS_EC2_METADATA_DISABLED: 'true', WEED_MASTER_VOLUME_GROWTH_COPY_1: '1' },
      stdio: 'ignore',
    },
  );
  await once(weed, 'spawn');
  const exited = once(weed, 'exit');
  onTestFinished(async () => {
    weed.kill('SIGKILL');
    await exited;
    for (const path of [folder, ...sockets]) await rm(path, { recursive: true, force: true });
  });

  const [endpoint, Bucket] = [`http://127.0.0.1:${s3Port}`, `photos-${randomUUID()}`];
  const client = new S3Client({ endpoint, region: 'us-east-1', forcePathStyle: true, credentials: TEST_BUCKET_KEYS });
  const patiently = { timeout: 60_000, interval: 200 };
  await vi.waitFor(() => client.send(new CreateBucketCommand({ Bucket })), patiently);
  // A new store takes one write at once, and holds the next for some 15 s.
  for (const Key of ['first', 'second', 'third']) {
    await vi.waitFor(() => client.send(new PutObjectCommand({ Bucket, Key, Body: Key })), patiently);
  }

  return {
    environment: bucketEnvironment(endpoint, Bucket),
    async paths() {
      const { Contents = [] } = await client.send(new ListObjectsV2Command({ Bucket, Prefix: 'photos/' }));
      return Contents.flatMap(({ Key }) => Key ?? []);
    },
    async keepVersions() {
      await client.send(new PutBucketVersioningCommand({ Bucket, VersioningConfiguration: { Status: 'Enabled' } }));
      return async () => {
        const listed = await client.send(new ListObjectVersionsCommand({ Bucket, Prefix: 'photos/' }));
        return [listed.Versions ?? [], listed.DeleteMarkers ?? []].flat().flatMap(({ Key }) => Key ?? []);
      };
    },
  };
}
