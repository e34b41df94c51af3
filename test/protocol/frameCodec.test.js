import fc from 'fast-check';

import {createFrameDecoder, createFrameEncoder} from '../../src/protocol/frameCodec.js';

const MESSAGE = {t: 'req', id: 17, op: 'readPset', slot: 3};

const createFrame = (headerHex, text) =>
  new Uint8Array([...Buffer.from(headerHex, 'hex'), ...Buffer.from(text)]);

const FRAMES = [
  createFrame('0100ff', '{"t":"req","id":1'),
  createFrame('000100', '7,"op":"readPset"'),
  createFrame('020101', ',"slot":3}'),
];

const decodeFrames = frames =>
  frames.map(createFrameDecoder().decodeFrame).filter(message => message !== null);

describe('encoder', () => {
  it('splits a message into 20-byte frames', () => {
    expect(createFrameEncoder(255).encodeMessage(MESSAGE, 20)).toEqual(FRAMES);
  });

  it('marks a one-frame message as first and last', () => {
    expect(createFrameEncoder().encodeMessage({a: 1}, 180)).toEqual([
      createFrame('030000', '{"a":1}'),
    ]);
  });

  it('wraps seq after 65535', () => {
    const frames = createFrameEncoder(65535).encodeMessage(MESSAGE, 20);

    expect(frames.map(frame => [frame[1], frame[2]])).toEqual([
      [255, 255],
      [0, 0],
      [0, 1],
    ]);
  });

  it('rejects a message over 16,384 bytes', () => {
    expect(() => createFrameEncoder().encodeMessage({a: 'x'.repeat(16_377)}, 180)).toThrow(
      '16385 bytes',
    );
  });
});

describe('decoder', () => {
  it('reassembles a message', () => {
    expect(decodeFrames(FRAMES)).toEqual([MESSAGE]);
  });

  it('discards a message with a missing frame, even when the rest is valid JSON', () => {
    expect(decodeFrames([FRAMES[0], FRAMES[2]])).toEqual([]);
  });

  it('starts a new message at every first frame', () => {
    expect(decodeFrames([FRAMES[0], ...FRAMES])).toEqual([MESSAGE]);
  });

  it('discards a message that is not JSON', () => {
    expect(decodeFrames([createFrame('030000', '{"t":')])).toEqual([]);
  });

  it('discards an oversized message', () => {
    expect(
      decodeFrames([createFrame('010000', `"${'x'.repeat(16_383)}`), createFrame('020001', '"')]),
    ).toEqual([]);
  });
});

describe('properties', () => {
  it('round-trips any text at any frame size and seq', () => {
    const property = fc.property(
      fc.string({unit: 'grapheme', maxLength: 200}),
      fc.integer({min: 20, max: 180}),
      fc.nat(65535),
      (text, frameBytes, seq) => {
        const frames = createFrameEncoder(seq).encodeMessage({text}, frameBytes);
        expect(Math.max(...frames.map(frame => frame.length))).toBeLessThanOrEqual(frameBytes);
        expect(decodeFrames(frames)).toEqual([{text}]);
      },
    );
    fc.assert(property, {seed: 1});
  });

  it('decodes a message after any sequence of random frames', () => {
    const property = fc.property(fc.array(fc.uint8Array({maxLength: 20})), randomFrames => {
      expect(decodeFrames([...randomFrames, ...FRAMES]).pop()).toEqual(MESSAGE);
    });
    fc.assert(property, {seed: 2});
  });
});
