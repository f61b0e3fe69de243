import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { storageFaultStore } from '@/storage/storageFaultStore';
import { createStoredRecord } from '@/storage/storedRecord';

const VALID_TEXT = JSON.stringify({ version: 1, value: ['stored'] });

async function loadRecord(options = {}) {
  const record = createStoredRecord({
    key: 'names',
    version: 1,
    schema: z.array(z.string()),
    defaultValue: [],
    label: 'names',
    ...options,
  });
  await record.load();
  return record;
}

async function getStoredTexts() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, text]) => text);
}

const appendName = (name) => (names) => [...names, name];

test('a saved value is read at the next load', async () => {
  await (await loadRecord()).save(appendName('a'));
  expect((await loadRecord()).state.value).toEqual(['a']);
});

test('overlapping saves all take effect', async () => {
  const record = await loadRecord();
  await Promise.all([record.save(appendName('a')), record.save(appendName('b'))]);
  expect((await loadRecord()).state.value).toEqual(['a', 'b']);
});

describe.each([
  ['truncated JSON', '{"version":1,"value":["a'],
  ['a value of the wrong type', '{"version":1,"value":[7]}'],
  ['a later version', '{"version":2,"value":["a"]}'],
])('an entry with %s', (_description, text) => {
  beforeEach(() => AsyncStorage.setItem('names', text));

  test('is reported', async () => {
    await loadRecord();
    expect(storageFaultStore.messages).toEqual([
      expect.stringContaining('names could not be read'),
    ]);
  });

  test('is still stored after a save', async () => {
    await (await loadRecord()).save(appendName('b'));
    expect(await getStoredTexts()).toContain(text);
  });

  test('is not replaced when it cannot be copied', async () => {
    const record = await loadRecord();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('ENOSPC'));
    await record.save(appendName('b'));
    expect(await getStoredTexts()).toEqual([text]);
  });
});

test.each(['save', 'apply'])('%s builds on an entry whose first read failed', async (method) => {
  await AsyncStorage.setItem('names', VALID_TEXT);
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('EIO'));
  await (await loadRecord())[method](appendName('b'));
  expect((await loadRecord()).state.value).toEqual(['stored', 'b']);
});

test('overlapping applies all build on an entry whose first read failed', async () => {
  await AsyncStorage.setItem('names', VALID_TEXT);
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('EIO'));
  const record = await loadRecord();
  await Promise.all([record.apply(appendName('a')), record.apply(appendName('b'))]);
  expect((await loadRecord()).state.value).toEqual(['stored', 'a', 'b']);
});

describe('an invalid member', () => {
  test('of an array does not hide the other elements', async () => {
    await AsyncStorage.setItem('names', '{"version":1,"value":["a",7,"c"]}');
    expect((await loadRecord()).state.value).toEqual(['a', 'c']);
  });

  test('of an object takes its default value', async () => {
    await AsyncStorage.setItem('names', '{"version":1,"value":{"first":"a","second":7}}');
    const record = await loadRecord({
      schema: z.object({ first: z.string(), second: z.string() }),
      defaultValue: { first: 'default', second: 'default' },
    });
    expect(record.state.value).toEqual({ first: 'a', second: 'default' });
  });
});

describe('when a write fails', () => {
  beforeEach(() => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('ENOSPC'));
  });

  test('save leaves the value unchanged', async () => {
    const record = await loadRecord();
    expect(await record.save(appendName('a'))).toBe(false);
    expect(record.state.value).toEqual([]);
  });

  test('apply keeps the new value in memory', async () => {
    const record = await loadRecord();
    await record.apply(appendName('a'));
    expect(record.state.value).toEqual(['a']);
  });

  test('the failure is reported', async () => {
    await (await loadRecord()).save(appendName('a'));
    expect(storageFaultStore.messages).toEqual([
      expect.stringContaining('names could not be saved'),
    ]);
  });

  test('a later successful write clears the report', async () => {
    const record = await loadRecord();
    await record.save(appendName('a'));
    await record.save(appendName('a'));
    expect(storageFaultStore.messages).toEqual([]);
  });
});
