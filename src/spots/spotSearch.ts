import type { Target } from './targets';

interface IndexedSpot {
  spot: Target;
  searchKey: string;
  sortKey: string;
}

/** Ignores case, accents and apostrophes, so that "popes" finds "Pope’s Eye". */
function createSearchKey(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036F'’]/g, '')
    .toLowerCase();
}

/**
 * Sorts by name, with numbers in numeric order ("Mark 2" before "Mark 10"). The keys are plain
 * strings because Hermes calls into the platform for each `Intl.Collator` comparison.
 */
export function indexSpots(spots: readonly Target[]): IndexedSpot[] {
  return spots
    .map((spot) => {
      const searchKey = createSearchKey(spot.name);
      const sortKey = searchKey.replace(/\d+/g, (digits) => digits.padStart(8, '0'));
      return { spot, searchKey, sortKey };
    })
    .sort(({ sortKey: first }, { sortKey: second }) => (first < second ? -1 : +(first > second)));
}

/** The spots whose name contains every word of `query`. */
export function searchSpots(index: readonly IndexedSpot[], query: string): Target[] {
  const words = createSearchKey(query).split(/\s+/);
  return index
    .filter(({ searchKey }) => words.every((word) => searchKey.includes(word)))
    .map(({ spot }) => spot);
}
