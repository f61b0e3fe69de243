import { useSnapshot } from 'valtio';

import type { StoredRecord } from './storedRecord';

export function useStoredValue<Value extends object>(record: StoredRecord<Value>): Value {
  // The value is held by `ref`, so the snapshot contains the original object, not a frozen copy.
  return useSnapshot(record.state, { sync: true }).value as Value;
}
