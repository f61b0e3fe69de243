import { getTileKey, readTile } from '../../map-page/base/tileSet';

const TILE_SET = {
  keys: Int32Array.of(getTileKey(12, 3693, 2520), getTileKey(12, 2520, 3693)),
  offsets: Int32Array.of(0, 2, 5),
  bytes: Uint8Array.of(1, 2, 3, 4, 5),
};

test("reads only the requested tile's bytes", () => {
  expect([...new Uint8Array(readTile(TILE_SET, 12, 2520, 3693))]).toEqual([3, 4, 5]);
});

test('reads a missing tile as empty', () => {
  expect(readTile(TILE_SET, 11, 3693, 2520).byteLength).toBe(0);
});
