export const MAX_FRAME_BYTES = 20;
const HEADER_BYTES = 4;
const CHECKSUM_BYTES = 2;
const MAX_FRAGMENT_BYTES = MAX_FRAME_BYTES - HEADER_BYTES - CHECKSUM_BYTES;
const MAX_FRAGMENT_COUNT = 15;
export const MAX_PAYLOAD_BYTES = MAX_FRAGMENT_BYTES * MAX_FRAGMENT_COUNT;

export type Message = {type: number; id: number; payload: Uint8Array};

type Frame = Message & {fragmentIndex: number; fragmentCount: number};

/** CRC-16/CCITT-FALSE: polynomial 0x1021, initial value 0xFFFF, no reflection. */
export function computeChecksum(bytes: Uint8Array): number {
  let crc = 0xffff;
  for (const byte of bytes) {
    crc ^= byte << 8;
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
      crc = ((crc << 1) ^ (crc & 0x8000 ? 0x1021 : 0)) & 0xffff;
    }
  }
  return crc;
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function encodeFrames({type, id, payload}: Message): Uint8Array[] {
  if (payload.length > MAX_PAYLOAD_BYTES) {
    throw new RangeError(
      `payload has ${payload.length} bytes; the maximum is ${MAX_PAYLOAD_BYTES}`,
    );
  }
  const fragmentCount = Math.ceil(payload.length / MAX_FRAGMENT_BYTES) || 1;
  return Array.from({length: fragmentCount}, (_, index) => {
    const offset = index * MAX_FRAGMENT_BYTES;
    const fragment = payload.subarray(offset, offset + MAX_FRAGMENT_BYTES);
    const header = [type, id, (index << 4) | fragmentCount, fragment.length];
    const body = Uint8Array.from([...header, ...fragment]);
    const checksum = computeChecksum(body);
    return Uint8Array.from([...body, checksum >> 8, checksum & 0xff]);
  });
}

function decodeFrame(bytes: Uint8Array): Frame | null {
  const checksumOffset = bytes.length - CHECKSUM_BYTES;
  if (checksumOffset < HEADER_BYTES || bytes.length > MAX_FRAME_BYTES) {
    return null;
  }
  const view = createDataView(bytes);
  const fragmentIndex = view.getUint8(2) >> 4;
  const fragmentCount = view.getUint8(2) & 0x0f;
  const isIntact =
    fragmentIndex < fragmentCount &&
    view.getUint8(3) === checksumOffset - HEADER_BYTES &&
    view.getUint16(checksumOffset) ===
      computeChecksum(bytes.subarray(0, checksumOffset));
  if (!isIntact) {
    return null;
  }
  return {
    type: view.getUint8(0),
    id: view.getUint8(1),
    fragmentIndex,
    fragmentCount,
    payload: bytes.slice(HEADER_BYTES, checksumOffset),
  };
}

function isNextFragment(frame: Frame, previous: Frame | undefined): boolean {
  return (
    frame.type === previous?.type &&
    frame.id === previous.id &&
    frame.fragmentCount === previous.fragmentCount &&
    frame.fragmentIndex === previous.fragmentIndex + 1
  );
}

/**
 * Returns a function that takes the frames of one characteristic and returns a
 * message when its last frame arrives. A corrupt, missing or reordered frame
 * discards the whole message.
 */
export function createFrameDecoder(): (bytes: Uint8Array) => Message | null {
  let frames: Frame[] = [];

  return bytes => {
    const frame = decodeFrame(bytes);
    if (frame?.fragmentIndex === 0) {
      frames = [frame];
    } else if (frame && isNextFragment(frame, frames[frames.length - 1])) {
      frames.push(frame);
    } else {
      frames = [];
      return null;
    }
    if (frames.length < frame.fragmentCount) {
      return null;
    }
    const payload = Uint8Array.from(frames.flatMap(part => [...part.payload]));
    frames = [];
    return {type: frame.type, id: frame.id, payload};
  };
}
