/**
 * The format of the bundled data files: a signature, a JSON header and aligned little-endian
 * arrays. Decoding creates views on the file's bytes, so its cost does not depend on their size.
 */

export const CONTAINER_SIGNATURE = 0x31545942; // "BYT1"
/** The signature and the header length, 32 bits each. */
export const PREAMBLE_BYTE_COUNT = 8;
const ALIGNMENT_BYTE_COUNT = 8;

export const ARRAY_TYPES = {
  Int8Array,
  Uint8Array,
  Int16Array,
  Uint16Array,
  Int32Array,
  Float32Array,
  Float64Array,
};

/** Replaces a typed array in the header. `byteOffset` counts from the end of the padded header. */
export interface ArrayReference {
  arrayType: keyof typeof ARRAY_TYPES;
  byteOffset: number;
  length: number;
}

export function alignByteCount(byteCount: number): number {
  return Math.ceil(byteCount / ALIGNMENT_BYTE_COUNT) * ALIGNMENT_BYTE_COUNT;
}

function isArrayReference(value: unknown): value is ArrayReference {
  return typeof value === 'object' && value !== null && 'arrayType' in value;
}

/** Throws if `bytes` is not a complete container whose header names `format`. */
export function decodeContainer<Content>(bytes: Uint8Array, format: string): Content {
  // Typed-array views need an aligned offset, which a slice of a larger buffer may lack.
  const aligned = bytes.byteOffset % ALIGNMENT_BYTE_COUNT === 0 ? bytes : new Uint8Array(bytes);
  const buffer = aligned.buffer as ArrayBuffer;
  const view = new DataView(buffer, aligned.byteOffset, aligned.byteLength);
  if (aligned.length < PREAMBLE_BYTE_COUNT || view.getUint32(0, true) !== CONTAINER_SIGNATURE) {
    throw new Error(`Invalid ${format} file: the signature is missing.`);
  }
  const assertLength = (byteCount: number): void => {
    if (byteCount > aligned.length) {
      throw new Error(`Truncated ${format} file: ${aligned.length} bytes, expected ${byteCount}.`);
    }
  };

  const headerEnd = PREAMBLE_BYTE_COUNT + view.getUint32(4, true);
  assertLength(headerEnd);
  const headerText = String.fromCharCode(...aligned.subarray(PREAMBLE_BYTE_COUNT, headerEnd));
  const header = JSON.parse(headerText, (_key, value: unknown) => {
    if (!isArrayReference(value)) return value;
    const ArrayType = ARRAY_TYPES[value.arrayType];
    const byteOffset = alignByteCount(headerEnd) + value.byteOffset;
    assertLength(byteOffset + value.length * ArrayType.BYTES_PER_ELEMENT);
    return new ArrayType(buffer, aligned.byteOffset + byteOffset, value.length);
  }) as { format: string; content: Content };
  if (header.format !== format) {
    throw new Error(`Unsupported file format "${header.format}", expected "${format}".`);
  }
  return header.content;
}
