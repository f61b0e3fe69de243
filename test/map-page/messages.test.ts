import { parseAppMessage, parsePageMessage } from '@/map/protocol/messages';

import { applyMessage, createPageState } from '../../map-page/pageState';

const POSITION = { lat: -38.3, lon: 144.7 };

test.each([
  ['text that is not JSON', 'setLayers'],
  ['an unknown type', '{"type":"openUrl"}'],
  ['a missing field', '{"type":"setCurrentField"}'],
  ['a time that was NaN', JSON.stringify({ type: 'setCurrentField', timeMs: NaN })],
  ['a latitude out of range', '{"type":"setDraftPin","position":{"lat":144,"lon":-38}}'],
  ["the page's own message", '{"type":"ready"}'],
])('the page rejects %s', (_name, text) => {
  expect(() => parseAppMessage(text)).toThrow();
});

test('the app rejects a tap without a position', () => {
  expect(() => parsePageMessage('{"type":"tap","targetId":null,"isOnLand":false}')).toThrow();
});

test('appended track points extend the last segment or start a new one', () => {
  const state = createPageState();
  for (const isSegmentStart of [false, false, true]) {
    applyMessage(state, { type: 'appendTrackPoint', position: POSITION, isSegmentStart });
  }
  expect(state.trackSegments.map((segment) => segment.length)).toEqual([2, 1]);
});
