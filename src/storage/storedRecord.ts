import AsyncStorage from '@react-native-async-storage/async-storage';
import { proxy, ref } from 'valtio';
import { z } from 'zod';

import { dismissStorageFault, reportStorageFault } from './storageFaultStore';
import { createTaskQueue } from './taskQueue';

interface StoredRecordOptions<Value> {
  key: string;
  version: number;
  schema: z.ZodType<Value>;
  defaultValue: Value;
  /** The user's name for the content, as in "Your spots could not be saved". */
  label: string;
}

type Update<Value> = (value: Value) => Value;

export interface StoredRecord<Value> {
  /** A Valtio proxy. `value` is immutable and is replaced whole. */
  readonly state: { readonly value: Value };
  load(): Promise<void>;
  /** Writes, then publishes. Resolves to false, with `state` unchanged, when the write fails. */
  save(update: Update<Value>): Promise<boolean>;
  /** Publishes at once, then writes. For values that must take effect even if the write fails. */
  apply(update: Update<Value>): Promise<boolean>;
}

/** One versioned, validated AsyncStorage entry. Every failure is reported to the user. */
export function createStoredRecord<Value extends object>({
  key,
  version,
  schema,
  defaultValue,
  label,
}: StoredRecordOptions<Value>): StoredRecord<Value> {
  const envelopeSchema = z.object({ version: z.literal(version), value: schema });
  const readFaultMessage = `Your ${label} could not be read. The saved copy has been kept.`;
  const writeFaultMessage = `Your ${label} could not be saved. Free some space on your phone and try again.`;
  const state = proxy<{ value: Value }>({ value: ref(defaultValue) });
  let hasUnreadEntry = true;
  const enqueue = createTaskQueue();

  function publish(value: Value): void {
    state.value = ref(value);
  }

  /** Resolves to null when the entry cannot be read or is invalid. */
  async function readEntry(): Promise<Value | null> {
    try {
      const text = await AsyncStorage.getItem(key);
      const value = text === null ? defaultValue : envelopeSchema.parse(JSON.parse(text)).value;
      hasUnreadEntry = false;
      return value;
    } catch {
      hasUnreadEntry = true;
      return null;
    }
  }

  /** A read that failed at launch may succeed later, and an update must then build on it. */
  async function rereadUnreadEntry(): Promise<Value | null> {
    return hasUnreadEntry ? readEntry() : null;
  }

  /** Copies an entry that was never read to its own key. Throws if the copy cannot be made. */
  async function preserveUnreadEntry(): Promise<void> {
    const text = await AsyncStorage.getItem(key);
    if (text !== null) await AsyncStorage.setItem(`${key}.unread.${Date.now()}`, text);
    hasUnreadEntry = false;
  }

  async function writeEntry(value: Value): Promise<boolean> {
    try {
      if (hasUnreadEntry) await preserveUnreadEntry();
      await AsyncStorage.setItem(key, JSON.stringify({ version, value }));
      dismissStorageFault(writeFaultMessage);
      return true;
    } catch {
      reportStorageFault(writeFaultMessage);
      return false;
    }
  }

  return {
    state,
    load: () =>
      enqueue(async () => {
        const storedValue = await readEntry();
        publish(storedValue ?? defaultValue);
        if (!storedValue) reportStorageFault(readFaultMessage);
      }),
    save: (update) =>
      enqueue(async () => {
        const recoveredValue = await rereadUnreadEntry();
        if (recoveredValue) publish(recoveredValue);
        const value = update(state.value);
        const isWritten = await writeEntry(value);
        if (isWritten) publish(value);
        return isWritten;
      }),
    apply: (update) => {
      publish(update(state.value));
      return enqueue(async () => {
        const recoveredValue = await rereadUnreadEntry();
        if (recoveredValue) publish(update(recoveredValue));
        return writeEntry(state.value);
      });
    },
  };
}
