import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { format } from 'node:util';
import { resetPhone } from '../native/phone';

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Hermes lacks these, so nothing that runs here may need them.
Reflect.deleteProperty(Intl, 'PluralRules');
Reflect.deleteProperty(Intl, 'RelativeTimeFormat');
Reflect.deleteProperty(Array.prototype, 'toSorted');
Reflect.deleteProperty(Array, 'fromAsync');
Reflect.deleteProperty(Object, 'groupBy');
Reflect.deleteProperty(globalThis, 'crypto');

// React Native reports most misuse as a warning, so any warning fails the test.
const complaints: string[] = [];
console.error = console.warn = (...words) => void complaints.push(format(...words));

beforeEach(() => {
  resetPhone();
  // The database and the camera answer in their own time, as they do on a phone.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(() => expect(complaints.splice(0)).toEqual([]));
