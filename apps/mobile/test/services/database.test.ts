import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, vi } from 'vitest';
import type { Sql } from '../../src/shared/database/database';
import { findingForm } from '../../src/shared/services/findings';
import { paymentForm } from '../../src/shared/services/payments';
import { loadPhotos } from '../../src/shared/services/photos';
import { inspectorForm } from '../../src/shared/services/settings';
import { loadForm, storeTyped } from '../../src/shared/services/storedForm';
import { loadWordings } from '../../src/shared/services/wordings';
import { DATABASE_FILE, Phone } from '../support/device';
import { orphansOn } from '../support/orphans';
import { it } from '../support/phoneTest';

const rename = (name: string) => (sql: Sql) => sql.run('UPDATE inspectors SET displayName = ?', name);
const nameOn = async (phone: Phone) =>
  (await phone.rows('SELECT displayName FROM inspectors'))[0]?.displayName;

describe('the write queue', () => {
  it('keeps a write that was queued beside a transaction that fails', async ({ phone }) => {
    const { db } = phone.ctx;
    const failing = db.write(async (sql) => {
      await sql.run('DELETE FROM wordings');
      throw new Error('halfway');
    });
    const others = Promise.all([db.write(rename('Kept')), loadWordings(phone.ctx)]);
    await expect(failing).rejects.toThrow('halfway');
    expect((await others)[1].length).toBeGreaterThanOrEqual(40);
    expect(await nameOn(phone)).toBe('Kept');
  });

  it('merges a burst of keystrokes into one commit of the last text', async ({ phone }) => {
    const commits = vi.fn();
    phone.ctx.db.onCommit(commits);
    await Promise.all(
      ['S', 'Sa', 'Sam'].map((displayName) =>
        storeTyped(phone.ctx, inspectorForm, phone.ctx.inspectorId, { displayName }),
      ),
    );
    expect(commits.mock.calls).toEqual([[{ quiet: true }]]);
    expect(await nameOn(phone)).toBe('Sam');
  });

  it('never merges across another write, or into one that has started', async ({ phone }) => {
    const { db } = phone.ctx;
    const ran: string[] = [];
    const write = (name: string, mergeKey?: string) =>
      db.write(async () => void ran.push(name), { mergeKey });
    await Promise.all([write('first', 'field'), write('between'), write('last', 'field')]);
    let during: Promise<void> | undefined;
    await db.write(async () => void (during = write('during', 'field')), { mergeKey: 'field' });
    await during;
    expect(ran).toEqual(['first', 'between', 'last', 'during']);
  });

  it('keeps a committed photo when a listener throws', async ({ phone, work }) => {
    const findingId = await work.record(await work.schedule());
    const logged = vi.spyOn(console, 'error').mockImplementation(() => {});
    phone.ctx.db.onCommit(() => {
      throw new Error('a screen failed');
    });
    await work.shoot(findingId).finally(() => logged.mockRestore());
    expect(await loadPhotos(phone.ctx, findingId)).toHaveLength(1);
    expect(await orphansOn(phone)).toEqual([]);
  });

  it('keeps the text after a pasted NUL', async ({ phone }) => {
    await phone.ctx.db.write(rename('Sam\0 Example'));
    expect(await nameOn(phone)).toBe('Sam Example');
  });
});

describe('a full disk', () => {
  it('fails the save, keeps what was there, and saves again once there is room', async ({ phone, work }) => {
    const id = await work.record(await work.schedule(), { details: 'Before' });
    const details = '王'.repeat(10_000);
    const saved = async () => (await loadForm(phone.ctx, findingForm, id)).saved.details;
    phone.troubles.diskFull = true;
    await expect(storeTyped(phone.ctx, findingForm, id, { details })).rejects.toMatchObject({
      code: 'SQLITE_FULL',
    });
    expect(await saved()).toBe('Before');
    phone.troubles.diskFull = false;
    await storeTyped(phone.ctx, findingForm, id, { details });
    expect(await saved()).toBe(details);
  });

  it('refuses a shot and leaves no part of it', async ({ phone, work }) => {
    const { findingId } = await work.inspect();
    phone.troubles.diskFull = true;
    await expect(work.shoot(findingId)).rejects.toThrow('ENOSPC');
    expect(await loadPhotos(phone.ctx, findingId)).toHaveLength(1);
    expect(await orphansOn(phone)).toEqual([]);
  });

  it('keeps a staged photo through a launch until there is room to finish it', async ({ phone, work }) => {
    const findingId = await work.record(await work.schedule());
    await work.stage(findingId);
    phone.troubles.diskFull = true;
    await phone.relaunch();
    expect(await loadPhotos(phone.ctx, findingId)).toMatchObject([{ size: null }]);
    phone.troubles.diskFull = false;
    await phone.relaunch();
    expect(await loadPhotos(phone.ctx, findingId)).toMatchObject([{ size: { width: 64 } }]);
    expect(await orphansOn(phone)).toEqual([]);
  });
});

describe('a card number', () => {
  it('never reaches the disk, as a draft or as a payment', async ({ phone, work }) => {
    const [id, reference] = [await work.schedule(), '4242424242424242'];
    await storeTyped(phone.ctx, paymentForm, id, { reference, payer: 'Drafted payer' });
    await expect(work.pay(id, { reference })).rejects.toThrow('Last four card digits only');
    const disk = ['', '-wal']
      .map((end) => readFileSync(join(phone.folder, DATABASE_FILE + end), 'latin1'))
      .join();
    expect([disk.includes('Drafted payer'), disk.includes(reference)]).toEqual([true, false]);
  });
});
