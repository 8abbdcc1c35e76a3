import swagger from '@fastify/swagger';
import { id } from '@outturn/domain/fields';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';

const REFUSAL = z.object({
  code: z.string(),
  message: z.string(),
  details: z.array(z.object({ code: z.string(), field: z.string().nullable(), message: z.string() })),
});

function schemaOf({ may, query, body, upload, answer, status = 200 }, url) {
  return {
    tags: [url.split('/')[2]],
    description: `Permission: ${may}`,
    security: may === 'anyone' ? [] : [{ bearer: [] }],
    ...(url.includes(':id') && { params: z.object({ id }) }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(upload && {
      consumes: upload,
      body: may === 'feedPositions' ? z.file() : z.object({ file: z.file() }),
    }),
    response: { [status]: answer ?? z.file(), default: REFUSAL },
  };
}

export async function describeApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Outturn API', version: '1.0.0' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform(input) {
      const endpoint = input.route.config?.endpoint;
      return jsonSchemaTransform({
        ...input,
        schema: endpoint ? schemaOf(endpoint, input.url) : { hide: true },
      });
    },
  });
  app.get('/api/openapi.json', async () => app.swagger());
}
