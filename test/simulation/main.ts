import { parseArgs } from 'node:util';
import { startTestServer } from '../support/test-server';
import { runSimulation } from './run-simulation';

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      seeds: { type: 'string', default: '100' },
      'first-seed': { type: 'string', default: '1' },
    },
  });
  const seedCount = Number(values.seeds);
  const firstSeed = Number(values['first-seed']);
  if (![seedCount, firstSeed].every((value) => Number.isInteger(value) && value > 0)) {
    throw new Error(
      `--seeds "${values.seeds}" and --first-seed "${values['first-seed']}" must be positive integers`,
    );
  }

  const server = await startTestServer({ logLevel: 'error' });
  let failureCount = 0;
  let acceptedCount = 0;
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
    try {
      acceptedCount += await runSimulation(server, seed);
    } catch (error) {
      failureCount += 1;
      console.error(`seed ${seed} failed:`, error.message, ...server.logLines.splice(0));
    }
  }
  await server.close();

  console.log(`${acceptedCount} operations were accepted`);
  console.log(`${seedCount - failureCount} passed, ${failureCount} failed`);
  process.exitCode = failureCount > 0 ? 1 : 0;
}

void main();
