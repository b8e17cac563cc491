import { runSimulation } from './simulation';

const commandCount = Number(process.env.SIMULATION_COMMAND_COUNT ?? 200);
const seeds = process.env.SIMULATION_SEEDS?.split(',') ?? ['1', '2', '3'];

jest.setTimeout(120_000 + 200 * commandCount);

test.each(seeds)('with seed %s, each command is stored once or rejected, and the phones converge', async (seed) => {
  const { violations, eventCounts } = await runSimulation({ seed, commandCount });
  if (process.env.SIMULATION_SEEDS) console.table(eventCounts);

  expect(violations).toEqual([]);
});

test('the simulation detects duplicates when the server receives no idempotency keys', async () => {
  const { violations } = await runSimulation({ seed: '1', commandCount: 300, hasIdempotency: false });

  expect(violations).toContainEqual(expect.stringContaining('is stored 2 times'));
});
