import {
  BUILDING_RANGES,
  FOUNDATIONS,
  LIMITS,
  OCCUPANCIES,
  oneOf,
  optional,
  textUpTo,
  wholeNumberIn,
  type Building,
} from '@termite/domain';
import type { Sql } from '../database/database';
import { found } from './context';
import { changeInspection } from './lock';
import { asTyped, type StoredForm } from './storedForm';

const fields = {
  description: textUpTo(LIMITS.longText),
  yearBuilt: optional(wholeNumberIn(BUILDING_RANGES.yearBuilt), null),
  stories: optional(wholeNumberIn(BUILDING_RANGES.stories), null),
  foundation: optional(oneOf(FOUNDATIONS), null),
  roofType: textUpTo(LIMITS.shortText),
  sqft: optional(wholeNumberIn(BUILDING_RANGES.sqft), null),
  occupancy: optional(oneOf(OCCUPANCIES), null),
  notInspected: textUpTo(LIMITS.longText),
};

export async function readBuilding(sql: Sql, inspectionId: string): Promise<Building> {
  return found(
    await sql.first<Building>(
      `SELECT ${Object.keys(fields).join()} FROM buildings WHERE inspectionId = ?`,
      inspectionId,
    ),
  );
}

export const buildingForm: StoredForm<typeof fields> = {
  name: 'building',
  fields,
  read: async (sql, _ctx, inspectionId) => asTyped(await readBuilding(sql, inspectionId)),
  autosave: {
    check: changeInspection,
    write: (sql, inspectionId, values) => sql.update('buildings', values, { inspectionId }),
  },
};
