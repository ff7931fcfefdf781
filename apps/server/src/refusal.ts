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
