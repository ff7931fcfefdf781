// Checks what can be checked of the phone builds without Apple's or Google's tools.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { APP_DIR, expo } from './expo';

const ADDRESS = 'https://reports.example.com';
const IOS_USAGES = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
const ANDROID_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'CAMERA', 'INTERNET', 'VIBRATE'];
const NOT_FOR_PHONES = /memoryApi|\.web\.tsx?$|\/opfs\.ts$/;
// Hermes ships no compiler for Linux on Arm.
const COMPILES = !(process.platform === 'linux' && process.arch === 'arm64');

const read = (...path: string[]): string => readFileSync(join(...path), 'utf8');

function check(what: string, problems: string[]): void {
  console.log([`${problems.length === 0 ? 'ok    ' : 'FAILED'} ${what}`, ...problems].join('\n       '));
  if (problems.length > 0) process.exitCode = 1;
}

function differences(found: string[], wanted: string[]): string[] {
  return [
    ...[...new Set(found)].filter((name) => !wanted.includes(name)).map((name) => `${name} is not expected`),
    ...wanted.filter((name) => !found.includes(name)).map((name) => `${name} is missing`),
  ];
}

function checkBundles(output: string): void {
  const format = COMPILES ? [] : ['--no-bytecode'];
  expo(['export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', output, ...format], {
    NODE_ENV: 'production',
    EXPO_PUBLIC_API_URL: ADDRESS,
  });
  for (const platform of ['ios', 'android']) {
    const bundle = join(output, JSON.parse(read(output, 'metadata.json')).fileMetadata[platform].bundle);
    const { sources } = JSON.parse(read(`${bundle}.map`)) as { sources: string[] };
    const ours = sources.filter((source) => !source.includes('node_modules'));
    check(`${platform} bundle, with ${ours.length} of our files`, [
      ...ours.filter((source) => NOT_FOR_PHONES.test(source)).map((source) => `it holds ${source}`),
      ...(read(bundle).includes(ADDRESS)
        ? []
        : [`it lacks ${ADDRESS}, so Metro's cache kept another address`]),
    ]);
  }
}

function permissionsIn(manifest: string): { name: string; removed: boolean }[] {
  const tags = manifest.replace(/<!--.*?-->/gs, '').match(/<uses-permission[^>]*>/g) ?? [];
  return tags.map((tag) => ({
    name: /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)?.[1] ?? tag,
    removed: tag.includes('tools:node="remove"'),
  }));
}

/** Gradle merges these into the app's own. They belong to Expo's modules and to plain React Native ones. */
function libraryManifests(): string[] {
  return ['resolve', 'react-native-config']
    .map((command) =>
      execFileSync('expo-modules-autolinking', [command, '--platform', 'android', '--json'], {
        cwd: APP_DIR,
      }),
    )
    .flatMap((json) => [...String(json).matchAll(/"sourceDir":"([^"]+)"/g)])
    .map(([, folder = '']) => join(folder, 'src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path));
}

/** Prebuild rewrites package.json and adds folders, so it works on a copy. */
function checkPermissions(copy: string): void {
  for (const name of ['app.json', 'package.json', 'assets'])
    cpSync(join(APP_DIR, name), join(copy, name), { recursive: true });
  symlinkSync(join(APP_DIR, '../../node_modules'), join(copy, 'node_modules'));
  expo(['prebuild', copy, '--no-install'], { CI: '1' });

  const plists = readdirSync(join(copy, 'ios')).map((folder) => join(copy, 'ios', folder, 'Info.plist'));
  const usages = plists
    .filter((path) => existsSync(path))
    .flatMap((path) => read(path).match(/\w+UsageDescription/g) ?? []);
  check(`iOS asks for ${IOS_USAGES.join(', ')}`, differences(usages, IOS_USAGES));

  const own = permissionsIn(read(copy, 'android/app/src/main/AndroidManifest.xml'));
  const merged = [...own, ...libraryManifests().flatMap((path) => permissionsIn(read(path)))]
    .map(({ name }) => name)
    .filter((name) => !own.some((each) => each.removed && each.name === name));
  check(`Android asks for ${ANDROID_PERMISSIONS.join(', ')}`, differences(merged, ANDROID_PERMISSIONS));
}

const scratch = mkdtempSync(join(tmpdir(), 'termite-native-'));
try {
  checkPermissions(join(scratch, 'app'));
  checkBundles(join(scratch, 'bundles'));
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
