// npm run test:sync [-- --runs N] [--seed FIRST]
import { parseArgs } from 'node:util';
import simulateSeeds from './simulation.js';

const { values } = parseArgs({
  options: { runs: { type: 'string', default: '100' }, seed: { type: 'string', default: '1' } },
});
const [runs, firstSeed] = [Number(values.runs), Number(values.seed)];
if (!(runs >= 1) || ![runs, firstSeed].every(Number.isInteger)) {
  process.stderr.write('--runs and --seed take whole numbers, and at least one run.\n');
  process.exit(1);
}

let [failures, checked] = [0, 0];
for await (const { seed, edits = 0, error } of simulateSeeds(firstSeed, runs)) {
  checked += edits;
  if (error) {
    failures += 1;
    process.stderr.write(`Seed ${seed} failed: ${error.stack}\n`);
  }
}
process.stdout.write(
  `${runs - failures} of ${runs} runs converged, with ${checked} edits traced.\n`,
);
process.exitCode = failures ? 1 : 0;
