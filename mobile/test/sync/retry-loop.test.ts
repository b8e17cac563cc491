import { RetryLoop } from '../../src/sync/retry-loop';

const INTERVAL_MS = 60_000;
beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('the delay after a failure doubles up to 30 s', async () => {
  const startSeconds = [];
  const loop = new RetryLoop(async () => {
    startSeconds.push(Date.now() / 1000);
    throw new Error('task failed');
  }, INTERVAL_MS);

  await loop.requestRun();
  await jest.advanceTimersByTimeAsync(100_000);

  expect(startSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

test('the requests during a run share one later run', async () => {
  const task = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100, true)));
  const loop = new RetryLoop(task, INTERVAL_MS);

  for (let index = 0; index < 5; index++) {
    void loop.requestRun();
    await jest.advanceTimersByTimeAsync(10);
  }
  await jest.advanceTimersByTimeAsync(1000);

  expect(task).toHaveBeenCalledTimes(2);
});

test('a stopped loop does not run again', async () => {
  const task = jest.fn(async () => true);
  const loop = new RetryLoop(task, INTERVAL_MS);
  await loop.requestRun();

  loop.stop();
  await loop.requestRun();
  await jest.advanceTimersByTimeAsync(INTERVAL_MS);

  expect(task).toHaveBeenCalledTimes(1);
});
