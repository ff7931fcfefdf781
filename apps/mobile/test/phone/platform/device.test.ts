import { expect, jest, test } from '@jest/globals';
import { t } from '@shared/i18n';
import { openDevice } from '@shared/platform/device';
import { feelSaved, feelShutter } from '@shared/platform/haptics';
import { isOnline, onForeground, onReconnect } from '@shared/platform/network';
import { AppState } from 'react-native';
import { impactAsync, notificationAsync } from '../native/haptics';
import { changeNetwork } from '../native/network';

test('the device opens at once, with foreign keys on, its own time zone and lower-case ids', async () => {
  const onWaiting = jest.fn();
  const device = await openDevice(onWaiting);
  expect(onWaiting).not.toHaveBeenCalled();
  expect(await device.db.read((sql) => sql.first('PRAGMA foreign_keys'))).toEqual({ foreign_keys: 1 });
  expect(device.timeZone()).toBe('America/Los_Angeles');
  expect(device.newId()).toMatch(/^[0-9a-f-]{36}$/);
});

test('plurals are right without Intl.PluralRules', () => {
  expect(Intl.PluralRules).toBeUndefined();
  expect([0, 1, 2].map((count) => t('finding.count', { count }))).toEqual([
    '0 findings',
    '1 finding',
    '2 findings',
  ]);
});

test('the refusal of a device with no motor is handled', () => {
  const refusal = Promise.reject(new Error('No motor'));
  const handled = jest.spyOn(refusal, 'catch');
  impactAsync.mockReturnValueOnce(refusal);
  notificationAsync.mockReturnValueOnce(refusal);
  feelShutter();
  feelSaved();
  expect(handled).toHaveBeenCalledTimes(2);
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{}, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false }, false],
])('the phone is offline only when it says so: %j', async (state, online) => {
  changeNetwork(state);
  expect(await isOnline()).toBe(online);
});

test('a reconnection is reported until listening stops, and a loss of signal is not', () => {
  const listener = jest.fn();
  const stop = onReconnect(listener);
  changeNetwork({ isConnected: false });
  changeNetwork({ isConnected: true });
  stop();
  changeNetwork({ isConnected: true });
  expect(listener).toHaveBeenCalledTimes(1);
});

test('only coming to the front counts as foreground', () => {
  const listener = jest.fn();
  onForeground(listener);
  const [, onChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  for (const state of ['inactive', 'background', 'active'] as const) onChange(state);
  expect(listener).toHaveBeenCalledTimes(1);
});
