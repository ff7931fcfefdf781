import type { FastifyServerOptions } from 'fastify';
import type { NodemailerError } from 'nodemailer';

/**
 * Warnings and errors only, as JSON lines on stderr. An error's message is left out,
 * because mail servers and libraries quote addresses and typed text in it.
 */
export const LOGGER: FastifyServerOptions['logger'] = {
  level: 'warn',
  stream: process.stderr,
  serializers: {
    err: ({ name, code, stack = '', syscall, command, responseCode }: NodemailerError) => ({
      type: name,
      message: [code, syscall, command, responseCode].filter(Boolean).join(' '),
      stack: (stack.match(/^ {4}at .*:\d+\)?$/gm) ?? []).join('\n'),
    }),
  },
};
