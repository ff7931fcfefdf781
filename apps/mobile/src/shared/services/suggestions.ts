import type { Context } from './context';
import { readRecentLocations } from './findings';
import { readWordings, type Wording } from './wordings';

/** What the editor offers so that a finding needs no typing. */
export interface Suggestions {
  wordings: Wording[];
  recentLocations: string[];
}

export function loadSuggestions(ctx: Context, findingId: string): Promise<Suggestions> {
  return ctx.db.read(async (sql) => ({
    wordings: await readWordings(sql, ctx),
    recentLocations: await readRecentLocations(sql, ctx, findingId),
  }));
}
