import { createEventStream } from '../../src/sync/event-stream';
import { reportHazard } from '../features/hazards/hazard-fixtures';
import { getFailure, waitUntil } from '../support/api-queries';
import { setUpServer } from '../support/server-setup';
import { openEventStream } from './event-stream-client';

describe('GET /events', () => {
  const server = setUpServer();

  test('sends a heartbeat, then an invalidation after a commit', async () => {
    const plant = await server.createPlant();
    const stream = await openEventStream(plant.admin);

    await reportHazard(plant);
    await waitUntil(() => stream.countInvalidations() > 0);

    expect(stream.eventNames.slice(0, 2)).toEqual(['heartbeat', 'invalidation']);
  });

  test('requires a plant', async () => {
    expect(await getFailure(await server.registerUser(), '/events', undefined, 'GET')).toBe('403 no_plant');
  });
});

describe('createEventStream', () => {
  let emitChange;
  let stream;
  let streamCount;
  beforeEach(() => {
    jest.useFakeTimers();
    const subscribe = (handler) => {
      emitChange = handler;
      return () => undefined;
    };
    streamCount = 1;
    stream = createEventStream({ subscribe, countSubscribers: () => streamCount }, 'own-plant');
    stream.read();
  });
  afterEach(() => jest.useRealTimers());

  function readEventNames(durationMs) {
    jest.advanceTimersByTime(durationMs);
    return String(stream.read()).match(/invalidation|heartbeat/g) ?? [];
  }

  test('coalesces 100 changes within a second into two events', () => {
    for (let index = 0; index < 100; index++) {
      emitChange('own-plant');
      jest.advanceTimersByTime(5);
    }

    expect(readEventNames(5000)).toEqual(['invalidation', 'invalidation']);
  });

  test('delays an invalidation by a random share of 1.5 s when many phones are connected', () => {
    streamCount = 6000;
    jest.spyOn(Math, 'random').mockReturnValueOnce(0.5);

    emitChange('own-plant');

    expect([readEventNames(749), readEventNames(1)]).toEqual([[], ['invalidation']]);
  });

  test("ignores another plant's change", () => {
    emitChange('other-plant');

    expect(readEventNames(5000)).toEqual([]);
  });

  test('sends a heartbeat every 20 s', () => {
    expect(readEventNames(40_000)).toEqual(['heartbeat', 'heartbeat']);
  });

  test('ends after 15 minutes, so that the session is authenticated again', () => {
    jest.advanceTimersByTime(15 * 60_000);

    expect(stream.writableEnded).toBe(true);
  });
});
