import swagger from '@fastify/swagger';
import { errorBodySchema } from '@termite/domain';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

export const REFUSALS = { default: errorBodySchema.describe('A refusal') };

/** Describes a body that is raw bytes. The bytes are streamed, so the schema accepts anything. */
export function bytesOf(...mediaTypes: string[]): { content: Record<string, { schema: z.ZodType }> } {
  const schema = z.any().meta({ type: 'string', format: 'binary' });
  return { content: Object.fromEntries(mediaTypes.map((mediaType) => [mediaType, { schema }])) };
}

/** Serves a description of the routes that are registered after it. */
export async function describeRoutes(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Termite Inspection Report backend', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
