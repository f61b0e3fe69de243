/**
 * Calls `visit` for each item, and returns to the event loop after every `batchSize` items so
 * that input and rendering continue during a long computation. Resolves early if `signal` aborts.
 */
export async function forEachYielding<Item>(
  items: readonly Item[],
  batchSize: number,
  visit: (item: Item) => void,
  signal?: AbortSignal,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    if (startIndex > 0) await new Promise((resolve) => setTimeout(resolve));
    if (signal?.aborted) return;
    items.slice(startIndex, startIndex + batchSize).forEach((item) => visit(item));
  }
}
