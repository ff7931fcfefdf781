import { startOfDay, type InspectionStatus, type MailState } from '@termite/domain';
import type { Context } from './context';
import { matching } from './search';

export const GROUPS = ['today', 'upcoming', 'inProgress', 'submitted'] as const;
export type Group = (typeof GROUPS)[number];

export interface DashboardRow {
  id: string;
  group: Group;
  customerName: string;
  street: string;
  city: string;
  zip: string;
  scheduledAt: string;
  status: InspectionStatus;
  emailState: MailState | null;

  overdue: number;
}

/** Each is one stretch of the dashboard_order index, so only the rows that are shown get read. */
const STRETCHES: [group: Group, condition: string, order: 'ASC' | 'DESC'][] = [
  ['today', "status = 'scheduled' AND scheduledAt < ?2", 'ASC'],
  ['upcoming', "status = 'scheduled' AND scheduledAt >= ?2", 'ASC'],
  ['inProgress', "status = 'in_progress'", 'DESC'],
  ['submitted', "status = 'failed'", 'DESC'],
  ['submitted', "status = 'submitted'", 'DESC'],
  ['submitted', "status = 'report_ready'", 'DESC'],
];

export type DashboardGroups = { group: Group; rows: DashboardRow[]; hasMore: boolean }[];

/** The groups that have inspections matching `query`, each with its first `shown[group]` rows. */
export async function loadDashboard(
  ctx: Context,
  query: string,
  shown: Record<Group, number>,
): Promise<DashboardGroups> {
  const search = matching('searchText', query);
  const stretches = STRETCHES.map(
    ([group, condition, order]) => `SELECT * FROM (
      SELECT id, '${group}' AS "group", customerName, street, city, zip, scheduledAt, status,
        status = 'scheduled' AND scheduledAt < ?3 AS overdue,
        (SELECT emailState FROM reports WHERE inspectionId = i.id) AS emailState
      FROM inspections i WHERE inspectorId = ?1 AND ${condition} AND ${search.where}
      ORDER BY scheduledAt ${order} LIMIT ${shown[group] + 1})`,
  );
  const [tomorrow = '', today = ''] = [1, 0].map((ahead) => startOfDay(ctx.now(), ahead).toISOString());
  const all = await ctx.db.read((sql) =>
    sql.all<DashboardRow>(
      stretches.join(' UNION ALL '),
      ctx.inspectorId,
      tomorrow,
      today,
      ...stretches.flatMap(() => search.params),
    ),
  );
  return GROUPS.map((group) => {
    const rows = all.filter((row) => row.group === group);
    return { group, rows: rows.slice(0, shown[group]), hasMore: rows.length > shown[group] };
  }).filter(({ rows }) => rows.length > 0);
}
