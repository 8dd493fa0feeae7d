import type { Context } from '../../../platform/context';
import type { Api } from '../../../platform/http/api';
import { ApiError, accountClosing, signedOut } from '../../../platform/http/apiError';
import { refusalOfToken } from '../moving';
import { requireNotSuspended } from '../users';
import { type Caller, findCaller } from './sessions';

/** `any account` lets in one that is being deleted, which `open account` and `reviewer` do not. */
type Access = 'anyone' | 'any account' | 'open account' | 'reviewer';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** `open account` unless a route says otherwise. */
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route that is not open to anyone. */
    caller: Caller;
  }
}

/** Runs before a body is read, so that a stranger cannot make the server take an upload. */
export function guardRoutes(api: Api, context: Context): void {
  api.decorateRequest('caller');
  api.addHook('onRequest', async (request) => {
    const { access = 'open account' } = request.routeOptions.config;
    if (access === 'anyone') return;

    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw signedOut();
    const caller = await findCaller(context, token);
    if (!caller) throw await refusalOfToken(context.db, token);
    request.caller = caller;

    if (access !== 'any account' && caller.user.deletionRequestedAt) throw accountClosing();
    if (access === 'reviewer' && caller.user.role !== 'reviewer') {
      throw new ApiError('reviewers_only', 'Only reviewers can do that.');
    }
    if (access === 'reviewer') requireNotSuspended(caller.user, caller.program);
  });
}
