import swagger from '@fastify/swagger';
import { errorBodySchema } from '@termite/domain';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

export const REFUSALS = { default: errorBodySchema.describe('A refusal') };

/** Raw bytes are streamed and not validated, so this accepts anything. */
export const BYTES = z.any().meta({ type: 'string', format: 'binary' });

/** Describes an answer that is a file. */
export function bytesOf(...mediaTypes: string[]): { content: Record<string, { schema: z.ZodType }> } {
  return { content: Object.fromEntries(mediaTypes.map((mediaType) => [mediaType, { schema: BYTES }])) };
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
