// Builds dist/server and dist/web, or only the one named as an argument.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { APP_DIR, expo } from './expo';

const WEB_INPUTS = [
  'package-lock.json',
  'packages/domain/src',
  ...['src', 'assets', 'public', 'index.ts', 'app.json', 'babel.config.cjs', 'metro.config.cjs'].map(
    (name) => `apps/mobile/${name}`,
  ),
];
const WEB_STAMP = 'dist/web.sha256';

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

function buildWebIfChanged(): void {
  const hash = createHash('sha256');
  for (const file of WEB_INPUTS.flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
  const stamp = hash.digest('hex');
  if (existsSync('dist/web') && existsSync(WEB_STAMP) && readFileSync(WEB_STAMP, 'utf8') === stamp) return;

  expo(['export', '--platform', 'web', '--output-dir', 'dist/web'], { NODE_ENV: 'production' });
  rmSync('dist/web', { recursive: true, force: true });
  renameSync(join(APP_DIR, 'dist/web'), 'dist/web');
  writeFileSync(WEB_STAMP, stamp);
}

await build({
  entryPoints: ['apps/server/src/cli.ts', 'apps/server/src/reportWorker.ts'],
  outdir: 'dist/server',
  bundle: true,
  platform: 'node',
  format: 'esm',
  packages: 'external',
  alias: { '@termite/domain': './packages/domain/src/index.ts' },
});
if (process.argv[2] !== 'server') buildWebIfChanged();
