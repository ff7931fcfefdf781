import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const APP = 'apps/mobile/src';

const layer = (name, message) => ({ regex: `(^@|/)${name}(/|$)`, message });
const noServer = { regex: '@termite/server|/server/', message: 'The apps never import each other.' };
const noApp = { regex: '@termite/mobile|/mobile/', message: 'The apps never import each other.' };
const noStandIn = {
  regex: 'memoryApi',
  message: 'The in-memory stand-in is for tests and must not be bundled.',
};
const noNavigation = layer('navigation', 'Imports run one way: navigation, features, shared, domain.');
const noFeatures = layer('features', 'Shared code never imports a feature.');
const noReactNative = {
  regex: '^(react|expo|@expo|@react)|/(platform|components|hooks)/',
  message: 'This code also runs under Node, so it is handed what it needs from the phone.',
};
const noPlatformCheck = {
  regex: '^react-native$',
  importNames: ['Platform', 'Alert'],
  message: 'Put platform differences behind a file suffix in shared, and use the in-app dialog.',
};

const forbid = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  { ignores: ['**/dist', '**/.expo', 'out', 'data', 'test-results', 'apps/mobile/{android,ios}'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.cjs', 'apps/mobile/test/phone/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}', 'scripts/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: [`${APP}/**`],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: [`${APP}/**`],
    ignores: [`${APP}/shared/theme/**`],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: [
            'Literal[value=/#[0-9a-f]{3,8}\\b|(rgb|hsl)a?\\(|^(white|black|red|green|blue|gr[ae]y|yellow|orange)$/i]',
            'TemplateElement[value.raw=/#[0-9a-f]{3,8}\\b|(rgb|hsl)a?\\(/i]',
          ].join(),
          message: 'Colours come from the theme.',
        },
      ],
    },
  },
  forbid(['packages/domain/src/**'], {
    regex: '^(?!\\.|zod$)|/apps/',
    message: 'The domain is pure TypeScript.',
  }),
  forbid(['apps/server/src/**'], noApp),
  forbid([`${APP}/**`], noServer, noStandIn),
  forbid([`${APP}/features/**`], noServer, noStandIn, noNavigation, noPlatformCheck),
  forbid([`${APP}/{shared,store}/**`], noServer, noStandIn, noNavigation, noFeatures),
  forbid(
    [`${APP}/shared/{api,database,outbox,services}/**`],
    noServer,
    noStandIn,
    noNavigation,
    noFeatures,
    noReactNative,
  ),
);
