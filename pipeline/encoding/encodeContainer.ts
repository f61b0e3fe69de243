import {
  alignByteCount,
  ARRAY_TYPES,
  type ArrayReference,
  CONTAINER_SIGNATURE,
  PREAMBLE_BYTE_COUNT,
} from '@/prediction/binaryContainer';

function describeArray(array: ArrayBufferView, byteOffset: number): ArrayReference {
  const arrayType = array.constructor.name as ArrayReference['arrayType'];
  if (!(arrayType in ARRAY_TYPES)) throw new Error(`Unsupported array type ${arrayType}.`);
  const length = array.byteLength / ARRAY_TYPES[arrayType].BYTES_PER_ELEMENT;
  return { arrayType, byteOffset, length };
}

/** The inverse of `decodeContainer`. `content` is JSON with ASCII strings, and typed arrays. */
export function encodeContainer(content: object, format: string): Uint8Array {
  const sections: { array: ArrayBufferView; byteOffset: number }[] = [];
  let bodyByteCount = 0;
  const headerText = JSON.stringify({ format, content }, (_key, value: unknown) => {
    if (!ArrayBuffer.isView(value)) return value;
    const byteOffset = bodyByteCount;
    sections.push({ array: value, byteOffset });
    bodyByteCount += alignByteCount(value.byteLength);
    return describeArray(value, byteOffset);
  });

  const header = new TextEncoder().encode(headerText);
  const bodyOffset = alignByteCount(PREAMBLE_BYTE_COUNT + header.length);
  const bytes = new Uint8Array(bodyOffset + bodyByteCount);
  const view = new DataView(bytes.buffer);
  view.setUint32(0, CONTAINER_SIGNATURE, true);
  view.setUint32(4, header.length, true);
  bytes.set(header, PREAMBLE_BYTE_COUNT);
  for (const { array, byteOffset } of sections) {
    const arrayBytes = new Uint8Array(array.buffer, array.byteOffset, array.byteLength);
    bytes.set(arrayBytes, bodyOffset + byteOffset);
  }
  return bytes;
}
