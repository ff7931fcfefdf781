import { afterEach, expect, jest, test } from '@jest/globals';
import { serverAddress } from '@shared/platform/serverAddress';
import Constants from 'expo-constants';
import { TurboModuleRegistry } from 'react-native';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

const babelConfig = require('../../../babel.config.cjs');
const configure = (caller: object) => babelConfig({ caller: (ask: (of: object) => unknown) => ask(caller) });

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  delete process.env.EXPO_PUBLIC_API_PORT;
  delete Constants.expoConfig!.hostUri;
});

test('Expo Go finds the backend beside Metro, on the port it was given', () => {
  Constants.expoConfig!.hostUri = '192.168.1.20:8081';
  process.env.EXPO_PUBLIC_API_PORT = '4100';
  expect(serverAddress()).toBe('http://192.168.1.20:4100');
});

test('a development build finds it where its bundle came from', () => {
  const scriptURL = 'http://192.168.1.21:8081/apps/mobile/index.bundle?platform=ios';
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValueOnce({ getConstants: () => ({ scriptURL }) });
  expect(serverAddress()).toBe('http://192.168.1.21:3000');
});

test('an HTTPS address builds for release and is the one used', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://reports.example.com';
  expect(() => configure({ isDev: false, platform: 'ios' })).not.toThrow();
  expect(serverAddress()).toBe('https://reports.example.com');
});

test.each(['', 'http://reports.example.com', 'reports.example.com', 'https://'])(
  'the address "%s" stops a release build for a phone, and no other build',
  (address) => {
    process.env.EXPO_PUBLIC_API_URL = address;
    expect(() => configure({ isDev: false, platform: 'android' })).toThrow('needs EXPO_PUBLIC_API_URL');
    expect(() => configure({ isDev: true, platform: 'android' })).not.toThrow();
    expect(() => configure({ isDev: false, platform: 'web' })).not.toThrow();
  },
);
