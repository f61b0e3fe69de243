/**
 * Calls `visit` for each item, and returns to the event loop after every `batchSize` items so
 * that input and rendering continue during a long computation.
 */
export async function forEachYielding<Item>(
  items: Iterable<Item>,
  batchSize: number,
  visit: (item: Item) => void,
): Promise<void> {
  let visitedCount = 0;
  for (const item of items) {
    visit(item);
    visitedCount += 1;
    if (visitedCount % batchSize === 0) await new Promise((resolve) => setTimeout(resolve));
  }
}
