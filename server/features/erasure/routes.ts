import { deletionRequestSchema, deletionSchema } from '../../../src/utils/domain/schemas/account';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { requestDeletion } from './deletion';

export function erasureRoutes(api: Api, context: Context): void {
  api.delete(
    '/me',
    {
      config: { access: 'any account' },
      schema: { summary: 'Delete the account', body: deletionRequestSchema, response: { 200: deletionSchema } },
    },
    ({ caller, body }) => requestDeletion(context, caller, body),
  );
}
