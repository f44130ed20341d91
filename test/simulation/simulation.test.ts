import { Simulation } from './Simulation';

const SEEDS = Array.from({ length: 40 }, (_, index) => index + 1);

test.each(SEEDS)('two devices converge and lose no saved text with seed %i', async (seed) => {
  await expect(new Simulation(seed).run()).resolves.toBeUndefined();
});
