import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings/settings';
import { webAppHeaders } from './securityHeaders';

const NAMED_BY_CONTENT = /[.-][\da-f]{32}\./;

export async function serveWebApp(scope: FastifyInstance, settings: Settings, webDir: string): Promise<void> {
  scope.addHook('onRequest', webAppHeaders(settings));
  await scope.register(fastifyStatic, {
    root: webDir,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, path) =>
      reply.header('cache-control', NAMED_BY_CONTENT.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache'),
  });
  // The app finds the screen that an address names.
  scope.get('/app/*', (_request, reply) => reply.sendFile('index.html'));
}
