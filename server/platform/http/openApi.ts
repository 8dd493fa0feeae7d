import fastifySwagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../../package.json';
import { errorSchema } from '../../../src/utils/domain/schemas/errors';
import type { Api } from './api';

export async function describeApi(api: Api): Promise<void> {
  await api.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Food Waste Rewards', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (described) => {
      const { schema, route } = described;
      const security = route.config?.access === 'anyone' ? [] : [{ token: [] }];
      const response = { ...(schema?.response as object), default: errorSchema };
      return jsonSchemaTransform({
        ...described,
        schema: { ...schema, ...route.config?.documented, security, response },
      });
    },
  });
  api.get('/openapi.json', { config: { access: 'anyone' }, schema: { summary: 'This description' } }, () =>
    api.swagger(),
  );
}
