import { expect, test } from './support/test';

test.use({ timezoneId: 'America/Los_Angeles' });

const headings = (app) => app.page.getByRole('heading', { name: /^(Today|Upcoming|In progress|Submitted)$/ });

test('bad values get a message beside their field, and pasted ones are understood', async ({ app }) => {
  await app.dashboard.startScheduling({
    customerEmail: 'jane@example,com',
    ccEmails: ['a@example.com', 'bob@'],
    zip: '958211',
    city: ' ',
  });
  await app.tap('Save');
  await expect(app.page.getByRole('alert')).toHaveText([
    /jane@example,com/,
    /“bob@”/,
    'This is needed.',
    /5 digits, and this has 6/,
  ]);
  await expect(app.field('Street')).toHaveValue('42 Alder Court');

  await app.fill({
    'Customer e-mail': 'Jane Doe <Jane@Example.com> ',
    ZIP: '95821-1234',
    'Extra recipients': 'a@example.com; A@example.com;',
    City: 'Davis',
  });
  await expect(app.field('ZIP')).toHaveValue('95821');
  await expect(app.field('Customer e-mail')).toHaveValue('jane@example.com');
  await app.finish();

  await app.tap('Edit 42 Alder Court');
  await expect(app.field('Extra recipients')).toHaveValue('a@example.com');
  await app.fill({ Street: '7 Birch Lane' });
  await app.finish();
  await expect(app.dashboard.card('7 Birch Lane')).toContainText('Scheduled');
});

test('search finds an address or a customer, whatever the case or accents', async ({ app }) => {
  await app.dashboard.schedule({ street: '1 Oak St', customerName: 'Thu Nguyễn' });
  await app.dashboard.schedule({ street: '2 Elm St', customerName: 'Pat O’Brien' });

  await app.search('NGUYEN ');
  await expect(app.dashboard.row(' St')).toHaveText([/^1 Oak St/]);
  await app.search("elm o'brien");
  await expect(app.dashboard.row(' St')).toHaveText([/^2 Elm St/]);
  await app.search('%');
  await expect(app.text('Nothing matches')).toBeVisible();
});

test('groups roll over at midnight, and yesterday’s inspection becomes overdue', async ({ app }) => {
  await app.page.clock.install({ time: new Date('2030-03-05T23:58:00-08:00') });
  await app.restart();
  for (const [street, date] of [
    ['1 Oak St', '2030-03-05'],
    ['2 Elm St', '2030-03-06'],
  ]) {
    await app.dashboard.startScheduling({ street });
    await app.fill({ Date: date, Time: '09:00' });
    await app.finish();
  }
  await expect(headings(app)).toHaveText(['Today', 'Upcoming']);
  await expect(app.text('Overdue')).toHaveCount(0);

  await app.page.clock.fastForward('03:00');
  await expect(headings(app)).toHaveText(['Today']);
  await expect(app.dashboard.card('1 Oak St')).toContainText('Overdue');
  await expect(app.dashboard.card('2 Elm St')).not.toContainText('Overdue');
});
