import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import type { Jobs } from '../jobs/jobs';

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in inspector's address, on routes that need a session. */
    account: string;
  }
}

export interface RouteOptions {
  context: Context;
  jobs: Jobs;
  webDir?: string;
  showCode?: (email: string, code: string) => void;
}

export type Routes = FastifyPluginAsyncZod<RouteOptions>;
