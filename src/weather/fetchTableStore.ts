import { decodeFetchTable, type FetchTable } from '@/prediction/waves/fetchTable';
import type { Services } from '@/services/services';

let fetchTable: FetchTable | null = null;

export async function loadFetchTable({ readDataFile }: Services): Promise<void> {
  fetchTable = decodeFetchTable(await readDataFile('fetch.bin'));
}

/** The bundled wave fetch table. It is loaded before the first screen renders and never changes. */
export function getFetchTable(): FetchTable {
  if (!fetchTable) throw new Error('getFetchTable was called before loadFetchTable resolved');
  return fetchTable;
}
