import { describe, expect } from 'vitest';
import { loadSends } from '../../src/shared/outbox/queue';
import { loadDashboard } from '../../src/shared/services/dashboard';
import { findingForm } from '../../src/shared/services/findings';
import { deleteInspection, startInspection } from '../../src/shared/services/inspections';
import { leave, signedInInspector } from '../../src/shared/services/inspectors';
import { loadPrices } from '../../src/shared/services/prices';
import { storeTyped } from '../../src/shared/services/storedForm';
import { loadSubmission } from '../../src/shared/services/submission';
import { INSPECTOR, Phone } from '../support/device';
import { expectRefusal, it, repeat } from '../support/phoneTest';

const pagesOf = (size: number) => ({ today: size, upcoming: size, inProgress: size, submitted: size });

async function board(phone: Phone, query = '') {
  const groups = await loadDashboard(phone.ctx, query, pagesOf(10));
  return Object.fromEntries(
    groups.map(({ group, rows }) => [
      group,
      rows.map((row) => row.street + (row.overdue ? ', overdue' : '')),
    ]),
  );
}

describe('the dashboard', () => {
  it("groups by the device's date, and rolls over at midnight", async ({ phone, work }) => {
    await work.schedule({ street: 'Tomorrow', date: '2026-03-11', time: '00:00' });
    await work.schedule({ street: 'Tonight', time: '23:59' });
    await work.schedule({ street: 'Yesterday', date: '2026-03-09', time: '23:59' });
    phone.now = new Date(2026, 2, 10, 23, 59, 59);
    expect(await board(phone)).toEqual({ today: ['Yesterday, overdue', 'Tonight'], upcoming: ['Tomorrow'] });
    phone.now = new Date(2026, 2, 11);
    expect(await board(phone)).toEqual({ today: ['Yesterday, overdue', 'Tonight, overdue', 'Tomorrow'] });
  });

  it('moves an inspection to In progress when it is opened, not when it is edited', async ({
    phone,
    work,
  }) => {
    const id = await work.schedule();
    await work.schedule({ street: 'Edited' }, id);
    expect(await board(phone)).toEqual({ today: ['Edited'] });
    await startInspection(phone.ctx, id);
    expect(await board(phone)).toEqual({ inProgress: ['Edited'] });
  });

  it('lists failed submissions before waiting and finished ones', async ({ phone, work, api, link }) => {
    await work.submit({ street: 'Ready', time: '15:00' });
    await link.drain();
    await work.submit({ street: 'Failed', time: '08:00' });
    api.conditions.refuseWith = 400;
    await link.drain();
    await work.submit({ street: 'Waiting' });
    expect(await board(phone)).toEqual({ submitted: ['Failed', 'Waiting', 'Ready'] });
  });

  it('finds words of the address and the customer in any order, taking % literally', async ({
    phone,
    work,
  }) => {
    await work.schedule({ street: '7 Peña Road', customerName: 'Pat O’Neil', date: '2026-04-01' });
    await work.schedule();
    expect(await board(phone, "o'neil PENA")).toEqual({ upcoming: ['7 Peña Road'] });
    expect(await board(phone, '%')).toEqual({});
  });

  it('gives a page of each group and says whether there is more', async ({ phone, work }) => {
    await repeat(3, () => work.schedule());
    expect(await loadDashboard(phone.ctx, '', pagesOf(2))).toMatchObject([
      { rows: { length: 2 }, hasMore: true },
    ]);
    expect(await loadDashboard(phone.ctx, '', pagesOf(3))).toMatchObject([{ hasMore: false }]);
  });
});

describe('a second inspector on the phone', () => {
  it("neither sees, changes nor sends the first one's records", async ({ phone, work, api, link }) => {
    await work.price(45_000);
    const open = await work.inspect();
    const { id } = await work.submit();
    const before = await board(phone);

    const other = await phone.signIn('kim@example.com');
    await link.drain();
    expect(await board(phone)).toEqual({});
    expect([await loadSends(other), await loadPrices(other, '', 9), api.mail]).toEqual([[], [], []]);
    expect(await loadSubmission(other, id)).toBeNull();
    await expectRefusal(work.open(open.id), 'gone');
    await expectRefusal(storeTyped(other, findingForm, open.findingId, { title: 'Mine' }), 'gone');
    await expectRefusal(deleteInspection(other, open.id), 'gone');
    await expectRefusal(work.pay(id), 'gone');

    await phone.signIn(INSPECTOR);
    expect(await board(phone)).toEqual(before);
    expect(await loadSends(phone.ctx)).toHaveLength(1);
  });

  it('finds nobody signed in after a sign-out and a restart', async ({ phone }) => {
    await leave(phone.device);
    await phone.restart();
    expect(await signedInInspector(phone.device)).toBeUndefined();
  });
});
