import { parseArgs } from 'node:util';

import { z } from 'zod';

import { Simulation } from './Simulation';

const optionsSchema = z.object({
  runs: z.coerce.number().int().positive().default(200),
  seed: z.coerce.number().int().default(1),
});

async function runSimulations() {
  const { values } = parseArgs({ options: { runs: { type: 'string' }, seed: { type: 'string' } } });
  const options = optionsSchema.safeParse(values);
  if (!options.success) throw new Error(z.prettifyError(options.error));
  const { runs: runCount, seed: firstSeed } = options.data;

  const eventCounts: Record<string, number> = {};
  let failureCount = 0;
  for (let seed = firstSeed; seed < firstSeed + runCount; seed++) {
    const simulation = new Simulation(seed);
    try {
      await simulation.run();
    } catch (error) {
      failureCount++;
      if (runCount === 1) console.error(simulation.trace.join('\n'));
      console.error(`Seed ${seed} failed (trace: --runs 1 --seed ${seed}). ${String(error)}`);
    }
    for (const [name, count] of simulation.eventCounts) {
      eventCounts[name] = (eventCounts[name] ?? 0) + count;
    }
  }

  console.table(eventCounts);
  console.log(`${runCount} runs from seed ${firstSeed}: ${failureCount} failed`);
  if (failureCount > 0) process.exitCode = 1;
}

runSimulations().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
