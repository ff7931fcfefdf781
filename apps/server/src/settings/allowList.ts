import { isEmailAddress, parseEmail } from '@termite/domain';

/** Whole addresses, and domains written as `@example.com`. */
export type AllowList = readonly string[];

function parseEntry(entry: string): string | null {
  const address = parseEmail(entry);
  if (address.ok && !address.value.startsWith('*@')) return address.value;
  const domain = `@${entry.replace(/^\*?@/, '').toLowerCase()}`;
  return isEmailAddress(`anyone${domain}`) ? domain : null;
}

/** Reads addresses and domains separated by commas, semicolons or spaces, with or without names. */
export function parseAllowList(typed: string): { allowed: AllowList; unreadable: string[] } {
  const withoutNames = typed.replace(/(?:"[^"]*"\s*|[^,;<>@\n]*)<([^<>]*)>/g, ' $1 ');
  const entries = withoutNames.split(/[\s,;"]+/).filter(Boolean);
  return {
    allowed: entries.flatMap((entry) => parseEntry(entry) ?? []),
    unreadable: entries.filter((entry) => parseEntry(entry) === null),
  };
}

/** A null list admits everyone. */
export function isAllowed(list: AllowList | null, email: string): boolean {
  return list?.some((entry) => (entry.startsWith('@') ? email.endsWith(entry) : email === entry)) ?? true;
}
