// `npm run faults` plays seeds 1 to 200. `npm run faults -- 17` plays one, and `-- 201-400` a range.
import { execSync } from 'node:child_process';
import { CAN_FILL_SERVER_DISK } from './lane';
import { runSchedules } from './runSchedules';

const SHOWN = 5;

const [, first, last = first] = /^(\d+)(?:-(\d+))?$/.exec(process.argv[2] ?? '1-200') ?? [];
const seeds = Array.from({ length: Number(last) - Number(first) + 1 }, (_, index) => Number(first) + index);
if (seeds.length === 0 || process.argv.length > 3) {
  console.error('Give one seed, such as 17, or a range, such as 1-50.');
  process.exit(2);
}

execSync('npx tsx scripts/build.ts server', { stdio: 'inherit' });
if (!CAN_FILL_SERVER_DISK) console.log("Without prlimit and pgrep, the server's disk is never filled.");

let played = 0;
const { verdicts, fired } = await runSchedules(seeds, (seed, { lost, duplicated }) => {
  for (const [kind, problems] of Object.entries({ lost, duplicated })) {
    const more = problems.length > SHOWN ? `; and ${problems.length - SHOWN} more` : '';
    if (problems.length > 0)
      console.log(`Seed ${seed} ${kind}: ${problems.slice(0, SHOWN).join('; ')}${more}`);
  }
  if (++played % 25 === 0) console.log(`${played} of ${seeds.length} played`);
});

console.log('\nFaults that struck:');
for (const [fault, times] of [...fired].sort()) console.log(`${String(times).padStart(6)}  ${fault}`);
const repeats = verdicts.reduce((sum, { allowedRepeats }) => sum + allowedRepeats, 0);
console.log(
  `\n${repeats} mails came again with the same Message-ID, from a server killed before recording them.`,
);

const schedulesWith = (kind: 'lost' | 'duplicated') =>
  verdicts.filter((verdict) => verdict[kind].length > 0).length;
const [lost, duplicated] = [schedulesWith('lost'), schedulesWith('duplicated')];
console.log(`${verdicts.length} schedules, ${lost} lost, ${duplicated} duplicated`);
process.exitCode = lost + duplicated > 0 ? 1 : 0;
