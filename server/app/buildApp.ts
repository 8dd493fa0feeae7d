import Fastify, {
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { LIMITS } from '../../src/utils/domain/limits';
import { passkeyRoutes } from '../features/accounts/passkeys/routes';
import { wellKnownRoutes } from '../features/accounts/passkeys/wellKnown';
import { accountRoutes } from '../features/accounts/routes';
import { guardRoutes } from '../features/accounts/signIn/guard';
import { authRoutes } from '../features/accounts/signIn/routes';
import { erasureRoutes } from '../features/erasure/routes';
import { figureRoutes } from '../features/figures/routes';
import { payoutRoutes } from '../features/money/payouts/routes';
import { webhookRoutes } from '../features/money/transfers/webhook';
import { photoRoutes } from '../features/photos/routes';
import { programRoutes } from '../features/program/routes';
import { reviewRoutes } from '../features/review/routes';
import { readingRoutes } from '../features/submissions/reading/routes';
import { submissionRoutes } from '../features/submissions/routes';
import { outboxRoutes } from '../features/submissions/sending/routes';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { ApiError, notFound } from '../platform/http/apiError';
import { replyWithError } from '../platform/http/errorReply';
import { describeApi } from '../platform/http/openApi';
import { apiHeaders } from '../platform/http/securityHeaders';
import { serveWebApp } from '../platform/http/webApp';
import { PhotoStoreUnavailable } from '../platform/services/photoStore';
import { MINUTE_MS } from '../platform/time';
import { healthRoutes } from './health';

const FEATURES = [
  healthRoutes,
  programRoutes,
  authRoutes,
  passkeyRoutes,
  wellKnownRoutes,
  accountRoutes,
  erasureRoutes,
  photoRoutes,
  readingRoutes,
  submissionRoutes,
  outboxRoutes,
  reviewRoutes,
  figureRoutes,
  payoutRoutes,
  webhookRoutes,
];

/** Writes only the fields that a reply's schema names, so that a column cannot leak by accident. */
function serializerFor(schema: z.ZodType): (reply: unknown) => string {
  const compiled = z.compile(schema);
  return (reply) => JSON.stringify(compiled.parse(reply));
}

/** Clients often name JSON as the type of a request that has no body. */
function acceptEmptyJson(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

/** One line for each change and each failure. It names the route, never the address asked for or the body. */
function logRequests(api: Api): void {
  api.addHook('onResponse', (request, reply, done) => {
    if (request.method !== 'GET' || reply.statusCode >= 400) {
      const [{ method, routeOptions, caller, log }, { statusCode, elapsedTime }] = [request, reply];
      log.info({ method, route: routeOptions.url, statusCode, userId: caller?.user.id, ms: Math.round(elapsedTime) });
    }
    done();
  });
}

function replyWithErrorOrOutage(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const isOutage = error instanceof PhotoStoreUnavailable;
  if (isOutage) request.log.error({ route: request.routeOptions.url }, error.message);
  const message = 'Our photo storage is not answering. Try again in a moment.';
  replyWithError(isOutage ? new ApiError('unavailable', message) : error, request, reply);
}

async function serveApi(api: Api, context: Context): Promise<void> {
  const headers = apiHeaders(context.settings);
  api.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
  api.setValidatorCompiler<z.ZodType>((route) => validatorCompiler({ ...route, schema: z.compile(route.schema) }));
  api.setSerializerCompiler<z.ZodType>(({ schema }) => serializerFor(schema));
  acceptEmptyJson(api);
  guardRoutes(api, context);
  logRequests(api);
  await describeApi(api);
  // Each feature has a scope of its own, since two of them parse bodies differently.
  for (const routes of FEATURES) await api.register(async (scope: Api) => routes(scope, context));
}

export async function buildApp(context: Context, webDir?: string): Promise<FastifyInstance> {
  const { settings } = context;
  const app = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (log) => log,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: LIMITS.jsonBodyBytes,
    // Long enough for the largest photo over a weak signal.
    requestTimeout: 5 * MINUTE_MS,
    frameworkErrors: replyWithError,
    // While stopping, a request on an open connection is still served, and the connection is then closed.
    return503OnClosing: false,
  });
  app.setErrorHandler(replyWithErrorOrOutage);
  app.setNotFoundHandler(() => {
    throw notFound();
  });
  await app.register((scope) => serveApi(scope.withTypeProvider<ZodTypeProvider>(), context));
  if (webDir) await app.register((scope) => serveWebApp(scope, settings, webDir));
  return app;
}
