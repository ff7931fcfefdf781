import type { ErrorCode } from '@termite/domain';

/** A call turned down on purpose. The message is shown to the inspector. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly missingFiles?: string[],
  ) {
    super(message);
  }
}

/** Reads the same whether the record is absent or someone else's. */
export function notFound(what: string): Refusal {
  return new Refusal('not_found', `That ${what} was not found in your account.`);
}

/** Names the field, counting from 1 as the app does: "content > findings > 3 > title". */
export function invalidField(path: string[], problem: string): Refusal {
  const field = path.map((step) => (/^\d+$/.test(step) ? Number(step) + 1 : step)).join(' > ');
  return new Refusal('invalid', `The server cannot accept ${field || 'this request'}. ${problem}.`);
}
