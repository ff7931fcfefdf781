import { ERROR_STATUS, type ErrorBody } from '@termite/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { invalidField, Refusal } from '../refusal';

const OUT_OF_SPACE = /^(?:ENOSPC|EDQUOT|EFBIG|SQLITE_FULL)$/;

function refusalFor(error: FastifyError): Refusal {
  const { statusCode = 500 } = error;
  if (error instanceof Refusal) return error;
  const [issue] = error.validation ?? [];
  if (issue) return invalidField(issue.instancePath.split('/').filter(Boolean), issue.message ?? 'Not valid');
  if (statusCode === 413)
    return new Refusal('too_large', 'This is more than the server takes at once. Shorten it and try again.');
  if (statusCode === 415)
    return new Refusal('invalid', 'The request has the wrong content type. Update the app and try again.');
  if (statusCode < 500)
    return new Refusal('invalid', 'The server could not read the request. Update the app and try again.');
  if (OUT_OF_SPACE.test(error.code))
    return new Refusal(
      'unavailable',
      "The server's disk is full. Your work is safe; try again once there is space.",
    );
  return new Refusal('internal', 'The server had a problem. Your work is safe; try again in a moment.');
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, missingFiles } = refusalFor(error);
  const status = ERROR_STATUS[code];
  const phoneHungUp = error.code === 'ECONNRESET';
  if (status >= 500 && !phoneHungUp)
    request.log.error({ err: error, route: request.routeOptions.url }, 'A call failed');
  const body: ErrorBody = { error: { code, message, missingFiles } };
  // Fastify closes the connection on a body it refuses, and a phone that is still sending then sees no answer.
  void reply.removeHeader('connection').status(status).type('application/json').send(body);
}
