// The app as iOS and Android see it, over stand-ins for the native modules.
const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

process.env.TZ = 'America/Los_Angeles';

const STAND_INS =
  'camera|crypto|file-system|haptics|image-manipulator|image-picker|network|secure-store|sqlite';

function project({ watchPlugins: _unused, ...preset }, testMatch) {
  return {
    ...preset,
    rootDir: __dirname,
    roots: ['<rootDir>/test/phone'],
    testMatch,
    clearMocks: true,
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@(shared|store)/(.*)': '<rootDir>/src/$1/$2',
      [`^expo-(${STAND_INS})$`]: '<rootDir>/test/phone/native/$1',
      'specs/NativeModule(Material)?(Date|Time)Picker$': '<rootDir>/test/phone/native/dateDialog',
    },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: [
    project(getIOSPreset(), ['**/*.test.ts?(x)', '!**/*.android.test.*']),
    project(getAndroidPreset(), ['**/*.android.test.ts?(x)', '**/screens.test.tsx']),
  ],
};
