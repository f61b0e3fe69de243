import { readFileSync } from 'node:fs';
import path from 'node:path';
import { useImperativeHandle } from 'react';
import { TextInput, View } from 'react-native';

import { nativeSheetHost } from '@/adapters/nativeSheetHost';
import type { Tier } from '@/services/billing';
import type { MapHostProps } from '@/services/mapHost';

import { createFakeFileImporter } from './fakeFileImporter';
import { createFakeFileSharer, createFakeFileStore } from './fakeFileServices';
import { createFakeLocationSource } from './fakeLocationSource';
import { createRecordingAlertScheduler } from './recordingAlertScheduler';

/** Saturday 9 January 2027, 3:35 pm in Melbourne. */
export const TEST_NOW_MS = Date.parse('2027-01-09T04:35:00Z');

function createFakeMapPage() {
  const page = {
    /** Every message that the app has posted, parsed. */
    messages: [],
    getLastMessage: (type) => page.messages.findLast((message) => message.type === type),
    /** Posts a message from the page to the app. Call it inside `act`. */
    postMessage: (_message) => {},
    Host: function FakeMapHost({ ref, onMessage }: MapHostProps) {
      useImperativeHandle(ref, () => {
        Object.assign(page, { postMessage: (message) => onMessage(JSON.stringify(message)) });
        return { postMessage: (text) => page.messages.push(JSON.parse(text)) };
      });
      return <View testID="map-host" />;
    },
  };
  return page;
}

function FakeDatePicker({ mode, value, onChange }) {
  return <TextInput testID={`${mode}-picker`} value={value} onChangeText={onChange} />;
}

export function createTestServices({ tier = 'free' as Tier, nowMs = TEST_NOW_MS } = {}) {
  const clock = { timeMs: nowMs, getTimeMs: () => clock.timeMs };
  const mapPage = createFakeMapPage();
  return {
    clock,
    billing: {
      getProducts: jest.fn(async () => [
        { tier: 'currents', priceText: '$11.00' },
        { tier: 'complete', priceText: '$22.00' },
      ]),
      purchaseTier: jest.fn(async (purchasedTier) => ({ tier: purchasedTier, expiresAtMs: null })),
      restorePurchases: jest.fn(async () => ({ tier, expiresAtMs: null })),
      getEntitlement: jest.fn(async () => ({ tier, expiresAtMs: null })),
    },
    locationSource: createFakeLocationSource(clock),
    fileStore: createFakeFileStore(),
    fileImporter: createFakeFileImporter(),
    fileSharer: createFakeFileSharer(),
    weatherSource: { fetchGrid: jest.fn().mockRejectedValue(new Error('The test has no network')) },
    alertScheduler: createRecordingAlertScheduler(clock),
    systemUi: {
      requestConfirmation: jest.fn(async () => true),
      openSettings: jest.fn(async () => {}),
      setColorScheme: jest.fn(),
    },
    sheetHost: nativeSheetHost,
    readDataFile: async (fileName) =>
      new Uint8Array(readFileSync(path.join(__dirname, '../../../assets/data', fileName))),
    mapPage,
    MapHost: mapPage.Host,
    DatePicker: FakeDatePicker,
  };
}
