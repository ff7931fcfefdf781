import { expect, it as base } from 'vitest';
import { createMemoryApi, STAND_IN_CODE, type MemoryApi } from '../../src/shared/api/memoryApi';
import type { RefusalReason } from '../../src/shared/services/context';
import { INSPECTOR, startPhone, type Phone } from './device';
import { fieldwork } from './fieldwork';
import { linkUp } from './link';

interface Fixtures {
  phone: Phone;
  work: ReturnType<typeof fieldwork>;
  api: MemoryApi;
  link: ReturnType<typeof linkUp>;
}

/** A test that is handed a new phone and, if it asks, a link to a new stand-in backend. */
export const it = base.extend<Fixtures>({
  phone: async ({ onTestFinished }, use) => {
    const phone = await startPhone();
    onTestFinished(() => phone.discard());
    await use(phone);
  },
  work: ({ phone }, use) => use(fieldwork(phone)),
  api: ({ task: _ }, use) => use(createMemoryApi()),
  link: async ({ phone, api }, use) =>
    use(linkUp(phone, api, (await api.verifyCode(INSPECTOR, STAND_IN_CODE)).token)),
});

export const expectRefusal = (change: Promise<unknown>, reason: RefusalReason) =>
  expect(change).rejects.toMatchObject({ reason });

export async function repeat(times: number, step: () => Promise<unknown>) {
  for (let count = 0; count < times; count++) await step();
}
