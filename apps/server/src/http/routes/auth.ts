import rateLimit from '@fastify/rate-limit';
import { codeRequestSchema, okSchema, sessionSchema, verifyRequestSchema } from '@termite/domain';
import { issueCode } from '../../accounts/codes';
import { signIn, signOut } from '../../accounts/sessions';
import { Refusal } from '../../refusal';
import { MINUTE } from '../../time';
import { bearerToken } from '../bearer';
import { REFUSALS } from '../openApi';
import type { Routes } from '../types';

/** Roomy, since a whole firm may share one network address. The strict limits are per e-mail address. */
const CALLS_A_MINUTE = 1_200;
const OK = { ok: true } as const;

export const authRoutes: Routes = async (app, { context, jobs, showCode }) => {
  await app.register(rateLimit, {
    max: CALLS_A_MINUTE,
    timeWindow: MINUTE,
    errorResponseBuilder: () =>
      new Refusal(
        'too_many_requests',
        'Too many sign-in attempts from your network. Wait a minute and try again.',
      ),
  });

  app.post('/auth/code', {
    schema: {
      summary: 'E-mail a one-time code',
      security: [],
      body: codeRequestSchema,
      response: { 200: okSchema, ...REFUSALS },
    },
    handler: async ({ body: { email } }) => {
      const code = await issueCode(context, email);
      if (code) {
        jobs.mailCode(email, code);
        showCode?.(email, code);
      }
      return OK;
    },
  });

  app.post('/auth/verify', {
    schema: {
      summary: 'Exchange a code for a session token',
      security: [],
      body: verifyRequestSchema,
      response: { 200: sessionSchema, ...REFUSALS },
    },
    handler: ({ body }) => signIn(context, body.email, body.code),
  });

  await app.register(async (bodiless) => {
    // HTTP clients label an empty POST in different ways.
    bodiless.removeAllContentTypeParsers();
    bodiless.addContentTypeParser('*', async () => undefined);
    bodiless.post('/auth/sign-out', {
      schema: {
        summary: 'End the session, if it has not ended already',
        response: { 200: okSchema, ...REFUSALS },
      },
      handler: async (request) => {
        await signOut(context, bearerToken(request));
        return OK;
      },
    });
  });
};
