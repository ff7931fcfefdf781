import { expect, test } from '@jest/globals';
import { useSession } from '@store/session';
import { phone } from './native/phone';
import { field, kill, launch, relaunch, schedule, see, signIn, STREET } from './support/app';

test('the token is kept in the keychain, and the app reopens signed in with no signal', async () => {
  const api = await signIn();
  api.conditions.offline = true;
  await relaunch(api);
  await see('No inspections scheduled');
  expect(useSession.getState().token).toBe('session-1');
  expect([...phone.keychain.values()].join()).toContain('session-1');
});

test('a keychain that throws after a restore hides no records', async () => {
  const api = await signIn();
  await schedule();
  phone.keychainUnreadable = true;
  await relaunch(api);
  await see(STREET);
  expect(useSession.getState().token).toBeNull();
});

test('a keychain that outlived a reinstall signs nobody in', async () => {
  const api = await signIn();
  await kill();
  phone.database = null;
  launch(api);
  await field('E-mail address');
  expect(useSession.getState().token).toBeNull();
});
