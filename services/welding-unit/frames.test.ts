import fc from 'fast-check';

import {encodeAscii} from '../../test/fakes/unitPayloads';
import {
  computeChecksum,
  createFrameDecoder,
  encodeFrames,
  MAX_FRAME_BYTES,
  MAX_PAYLOAD_BYTES,
  type Message,
} from './frames';

const PROPERTY_OPTIONS = {seed: 20, numRuns: 1000};

const generateMessages = (minLength = 0) =>
  fc.record({
    type: fc.nat(255),
    id: fc.nat(255),
    payload: fc.uint8Array({
      minLength,
      maxLength: MAX_PAYLOAD_BYTES,
      size: 'max',
    }),
  });

function decodeFrames(frames: Uint8Array[]): Message[] {
  return frames.map(createFrameDecoder()).filter(message => message !== null);
}

/** Asserts that no message is decoded after `corruptFrame` has changed one frame. */
function assertCorruptionIsRejected(
  corruptFrame: (frame: Uint8Array, choice: number) => Uint8Array[],
) {
  fc.assert(
    fc.property(
      generateMessages(),
      fc.nat(),
      fc.nat(),
      (message, frameChoice, choice) => {
        const frames = encodeFrames(message);
        const corruptIndex = frameChoice % frames.length;
        const received = frames.flatMap((frame, index) =>
          index === corruptIndex ? corruptFrame(frame, choice) : [frame],
        );
        expect(decodeFrames(received)).toEqual([]);
      },
    ),
    PROPERTY_OPTIONS,
  );
}

it('computes the check value of CRC-16/CCITT-FALSE', () => {
  expect(computeChecksum(Uint8Array.from(encodeAscii('123456789')))).toBe(
    0x29b1,
  );
});

it('decodes any message that it encodes', () => {
  fc.assert(
    fc.property(generateMessages(), message => {
      expect(decodeFrames(encodeFrames(message))).toEqual([message]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('fits every frame in 20 bytes', () => {
  fc.assert(
    fc.property(generateMessages(), message =>
      encodeFrames(message).every(frame => frame.length <= MAX_FRAME_BYTES),
    ),
    PROPERTY_OPTIONS,
  );
});

it('refuses to encode a payload of more than 15 fragments', () => {
  expect(() =>
    encodeFrames({
      type: 1,
      id: 1,
      payload: new Uint8Array(MAX_PAYLOAD_BYTES + 1),
    }),
  ).toThrow('211 bytes');
});

it('rejects any message with a changed byte', () => {
  assertCorruptionIsRejected((frame, choice) => [
    frame.map((byte, index) =>
      index === choice % frame.length ? byte ^ (1 + (choice % 255)) : byte,
    ),
  ]);
});

it('rejects any message with a truncated frame', () => {
  assertCorruptionIsRejected((frame, choice) => [
    frame.slice(0, choice % frame.length),
  ]);
});

it('rejects any message with a lengthened frame', () => {
  assertCorruptionIsRejected((frame, choice) => [
    Uint8Array.from([...frame, choice]),
  ]);
});

it('rejects any message with a missing frame', () => {
  assertCorruptionIsRejected(() => []);
});

it('never joins the fragments of two messages', () => {
  fc.assert(
    fc.property(generateMessages(15), message => {
      const otherFrames = encodeFrames({...message, id: message.id ^ 1});
      expect(
        decodeFrames([
          ...encodeFrames(message).slice(0, 1),
          ...otherFrames.slice(1),
        ]),
      ).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('decodes only the message that follows random bytes', () => {
  fc.assert(
    fc.property(
      fc.array(fc.uint8Array({maxLength: 24, size: 'max'})),
      generateMessages(),
      (noise, message) => {
        expect(decodeFrames([...noise, ...encodeFrames(message)])).toEqual([
          message,
        ]);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
