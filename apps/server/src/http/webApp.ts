import type { FastifyHelmetOptions } from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

const SELF = "'self'";
const LOCAL = [SELF, 'blob:', 'data:'];
const HASHED_NAME = /[.-][0-9a-f]{32}(?:@\dx)?\.\w+$/;

/** What the web app needs: its worker, WebAssembly SQLite, pictures held in memory and inline styles. */
export const SECURITY_HEADERS: FastifyHelmetOptions = {
  strictTransportSecurity: { includeSubDomains: false },
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: LOCAL,
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      workerSrc: [SELF, 'blob:'],
      styleSrc: [SELF, "'unsafe-inline'"],
      objectSrc: ["'none'"],
      baseUri: [SELF],
      formAction: [SELF],
      frameAncestors: ["'none'"],
    },
  },
};

export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(import('@fastify/static'), {
    root,
    dotfiles: 'allow',
    cacheControl: false,
    setHeaders: (response, path) =>
      response.setHeader(
        'cache-control',
        HASHED_NAME.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
      ),
  });
}
