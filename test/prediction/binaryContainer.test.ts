import { decodeContainer } from '@/prediction/binaryContainer';

import { encodeContainer } from '../../pipeline/encoding/encodeContainer';
import { createSyntheticPoint } from '../support/tidalModels';

const CONTENT = {
  name: 'grid',
  codes: Int8Array.of(-1, 2, 3),
  nested: [{ values: Float64Array.of(Math.PI, -0.5) }],
};
const BYTES = encodeContainer(CONTENT, 'sample-1');

it('round-trips JSON and typed arrays', () => {
  expect(decodeContainer(BYTES, 'sample-1')).toEqual(CONTENT);
});

it('decodes without copying the arrays', () => {
  expect(decodeContainer<typeof CONTENT>(BYTES, 'sample-1').codes.buffer).toBe(BYTES.buffer);
});

it('decodes bytes at an unaligned offset', () => {
  const shifted = new Uint8Array(BYTES.length + 3);
  shifted.set(BYTES, 3);
  expect(decodeContainer(shifted.subarray(3), 'sample-1')).toEqual(CONTENT);
});

it('rejects a file truncated at any length', () => {
  for (let length = 0; length < BYTES.length; length++) {
    expect(() => decodeContainer(BYTES.subarray(0, length), 'sample-1')).toThrow(
      /^(Truncated|Invalid) sample-1 file/,
    );
  }
});

it('rejects another format', () => {
  expect(() => decodeContainer(BYTES, 'sample-2')).toThrow('Unsupported file format "sample-1"');
});

it('refuses to encode a model with a non-finite value at a wet node', () => {
  expect(() => createSyntheticPoint({ east: { M2: [NaN, 0] } })).toThrow('Expected a finite value');
});
