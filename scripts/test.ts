// Runs every kind of test against the built product, and ends on one line of totals.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { resolve } from 'node:path';

interface Counts {
  passed: number;
  failed: number;
}

interface Suite {
  name: string;
  command: string;
  count(report: string): Counts;
}

function countJestStyle(report: string): Counts {
  const { numPassedTests, numFailedTests } = JSON.parse(report) as Record<
    `num${'Passed' | 'Failed'}Tests`,
    number
  >;
  return { passed: numPassedTests, failed: numFailedTests };
}

function countPlaywright(report: string): Counts {
  const { stats } = JSON.parse(report) as { stats: Record<'expected' | 'flaky' | 'unexpected', number> };
  return { passed: stats.expected + stats.flaky, failed: stats.unexpected };
}

const REPORT = 'test-results/report.json';

const SUITES: Suite[] = [
  {
    name: 'Domain, services, queue and server',
    command: `vitest run --reporter=default --reporter=json --outputFile=${REPORT}`,
    count: countJestStyle,
  },
  {
    name: 'The app as a phone',
    command: `jest -c apps/mobile/jest.config.cjs --json --outputFile=${REPORT}`,
    count: countJestStyle,
  },
  { name: 'The app in a browser', command: 'playwright test --reporter=list,json', count: countPlaywright },
];

function run({ name, command, count }: Suite): Counts {
  console.log(`\n${name}`);
  rmSync(REPORT, { force: true });
  const env = { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: resolve(REPORT) };
  const { status } = spawnSync(command, { stdio: 'inherit', shell: true, env });
  const { passed, failed } = existsSync(REPORT)
    ? count(readFileSync(REPORT, 'utf8'))
    : { passed: 0, failed: 0 };
  // A suite that could not even load fails no test, and must still count.
  return { passed, failed: status === 0 ? failed : Math.max(failed, 1) };
}

mkdirSync('test-results', { recursive: true });
const results = SUITES.map(run);
const total = (kind: keyof Counts): number => results.reduce((sum, counts) => sum + counts[kind], 0);
console.log(`\n${total('passed')} passed, ${total('failed')} failed`);
process.exitCode = total('failed') === 0 ? 0 : 1;
