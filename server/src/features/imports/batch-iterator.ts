import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 1000;

/** Yields to the event loop after each batch, so that a large file does not block other requests. */
export async function* iterateBatches<Item>(items: Item[], batchSize = BATCH_SIZE): AsyncGenerator<Item[]> {
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    yield items.slice(startIndex, startIndex + batchSize);
    await setImmediate();
  }
}

/** Omits the items for which `mapItem` returns undefined. */
export async function mapInBatches<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result | undefined,
  batchSize = BATCH_SIZE,
): Promise<Result[]> {
  const results: Result[] = [];
  for await (const batch of iterateBatches(items, batchSize)) {
    results.push(...batch.map(mapItem).filter((result) => result !== undefined));
  }
  return results;
}
