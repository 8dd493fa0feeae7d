import { onTestFinished } from 'vitest';
import { startTestServer, type TestServer, type TestServerOptions } from './testServer';

/** A server for the running test alone. */
export async function useServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  onTestFinished(() => server.stop());
  return server;
}
