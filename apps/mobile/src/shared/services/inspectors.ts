import type { Sql } from '../database/database';
import { STARTER_CATEGORIES } from '../starter/categories';
import type { Context, Device } from './context';

export interface Inspector {
  id: string;
  email: string;
}

async function createInspector(sql: Sql, device: Device, email: string): Promise<Inspector> {
  const inspectorId = device.newId();
  await sql.insert('inspectors', { id: inspectorId, email, createdAt: device.now().toISOString() });
  await sql.insert('templates', { id: device.newId(), inspectorId });
  for (const [sortOrder, { wordings, ...category }] of STARTER_CATEGORIES.entries()) {
    const categoryId = device.newId();
    await sql.insert('categories', { id: categoryId, inspectorId, sortOrder, ...category });
    for (const wording of wordings) {
      await sql.insert('wordings', {
        id: device.newId(),
        inspectorId,
        categoryId,
        section: category.section,
        ...wording,
      });
    }
  }
  return { id: inspectorId, email };
}

/** Records belong to an e-mail address, so they are still there after a sign-out or a change of server. */
export function enterAs(device: Device, email: string): Promise<Inspector> {
  return device.db.write(async (sql) => {
    const known = await sql.first<Inspector>('SELECT id, email FROM inspectors WHERE email = ?', email);
    const inspector = known ?? (await createInspector(sql, device, email));
    await sql.run('UPDATE inspectors SET signedIn = (id = ?)', inspector.id);
    return inspector;
  });
}

export function leave(device: Device): Promise<void> {
  return device.db.write((sql) => sql.run('UPDATE inspectors SET signedIn = 0'));
}

export function signedInInspector(device: Device): Promise<Inspector | undefined> {
  return device.db.read((sql) => sql.first<Inspector>('SELECT id, email FROM inspectors WHERE signedIn'));
}

/** Notes where the inspector is, in case the app is killed there. */
export function remember(
  ctx: Context,
  place: 'openFindingId' | 'pickerFindingId',
  id: string | null,
): Promise<void> {
  return ctx.db.write((sql) => sql.update('inspectors', { [place]: id }, { id: ctx.inspectorId }), {
    quiet: true,
  });
}
