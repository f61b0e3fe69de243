import AsyncStorage from '@react-native-async-storage/async-storage';
import { proxy, ref } from 'valtio';
import { z } from 'zod';

import { omitInvalidMembers } from './omitInvalidMembers';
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

/** `unread`: no read has succeeded yet. `invalid`: the text failed validation, wholly or in part. */
type EntryStatus = 'unread' | 'invalid' | 'valid';

export interface StoredRecord<Value> {
  /** A Valtio proxy. `value` is immutable and is replaced whole. */
  readonly state: { readonly value: Value };
  load(): Promise<void>;
  /** Writes, then publishes. Resolves to false, with `state` unchanged, when the write fails. */
  save(update: Update<Value>): Promise<boolean>;
  /** Publishes at once, then writes. For values that must take effect even if the write fails. */
  apply(update: Update<Value>): Promise<boolean>;
}

/** One versioned, validated AsyncStorage entry. Failures are reported to the user. */
export function createStoredRecord<Value extends object>({
  key,
  version,
  schema,
  defaultValue,
  label,
}: StoredRecordOptions<Value>): StoredRecord<Value> {
  const envelopeSchema = z.object({ version: z.literal(version), value: z.unknown() });
  const writeFaultMessage = `Your ${label} could not be saved. Free some space on your phone and try again.`;
  const state = proxy<{ value: Value }>({ value: ref(defaultValue) });
  const enqueue = createTaskQueue();
  let entryStatus: EntryStatus = 'unread';
  /** The updates that `apply` has published while `entryStatus` is `unread`. */
  let unmergedUpdates: Update<Value>[] = [];

  function publishValue(value: Value): void {
    state.value = ref(value);
  }

  /** Returns the valid part of the value in `text`. Throws when no part is usable. */
  function parseEntry(text: string): Value {
    entryStatus = 'invalid';
    const { value } = envelopeSchema.parse(JSON.parse(text));
    const result = schema.safeParse(value);
    if (!result.success) return schema.parse(omitInvalidMembers(value, result.error, defaultValue));
    entryStatus = 'valid';
    return result.data;
  }

  /** Updates `entryStatus`. Resolves to null when no part of the entry can be read. */
  async function readEntry(): Promise<Value | null> {
    entryStatus = 'unread';
    try {
      const text = await AsyncStorage.getItem(key);
      if (text !== null) return parseEntry(text);
      entryStatus = 'valid';
      return defaultValue;
    } catch {
      return null;
    }
  }

  /** A read that failed at launch may succeed later, and the updates must then build on it. */
  async function mergeUnreadEntry(): Promise<void> {
    if (entryStatus !== 'unread') return;
    const storedValue = await readEntry();
    if (!storedValue) return;
    publishValue(unmergedUpdates.reduce<Value>((value, update) => update(value), storedValue));
    unmergedUpdates = [];
  }

  /** Copies the entry to its own key. Throws if the copy cannot be made. */
  async function backUpEntry(): Promise<void> {
    const text = await AsyncStorage.getItem(key);
    if (text !== null) await AsyncStorage.setItem(`${key}.unread.${Date.now()}`, text);
    entryStatus = 'valid';
  }

  async function writeEntry(value: Value): Promise<boolean> {
    try {
      if (entryStatus !== 'valid') await backUpEntry();
      await AsyncStorage.setItem(key, JSON.stringify({ version, value }));
      entryStatus = 'valid';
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
        unmergedUpdates = [];
        publishValue(storedValue ?? defaultValue);
        if (entryStatus === 'valid') return;
        const subject = storedValue ? `Some of your ${label}` : `Your ${label}`;
        reportStorageFault(`${subject} could not be read. The saved copy has been kept.`);
      }),
    save: (update) =>
      enqueue(async () => {
        await mergeUnreadEntry();
        const value = update(state.value);
        const isWritten = await writeEntry(value);
        if (isWritten) publishValue(value);
        return isWritten;
      }),
    apply: (update) => {
      publishValue(update(state.value));
      if (entryStatus === 'unread') unmergedUpdates.push(update);
      return enqueue(async () => {
        await mergeUnreadEntry();
        return writeEntry(state.value);
      });
    },
  };
}
