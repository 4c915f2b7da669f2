import * as fc from 'fast-check';
import { createFrameReassembler } from '../../src/protocol/frame-reassembler';
import { toBytes, toHex } from '../support/hex';

const PROPERTY_OPTIONS = { seed: 20, numRuns: 300 };
const payloadsArbitrary = fc.array(
  fc.uint8Array({ minLength: 1, maxLength: 420, size: 'max' }),
  { minLength: 1, maxLength: 6 }
);
const mtuArbitrary = fc.oneof(
  fc.constant(23),
  fc.integer({ min: 23, max: 517 })
);

/** Splits as the firmware does. The frame's `txId` is `index`. */
function createPackets(payload, index, mtu) {
  const size = mtu - 3;
  const flags = payload.length + 8 > size ? 0x08 : 0x00;
  const bytes = [
    0xf1,
    flags,
    1,
    0,
    index,
    0,
    payload.length % 256,
    payload.length >> 8,
    ...payload
  ];
  const packets = [bytes.splice(0, size)];

  while (bytes.length > 0) {
    packets.push([0xf2, packets.length, ...bytes.splice(0, size - 2)]);
  }

  return packets.map(packet => Uint8Array.from(packet));
}

function reassemblePackets(packets) {
  const frames = [];
  packets.forEach(createFrameReassembler(frame => frames.push(frame)));

  return frames;
}

test('returns every payload at any MTU', () => {
  fc.assert(
    fc.property(payloadsArbitrary, mtuArbitrary, (payloads, mtu) => {
      const packets = payloads.flatMap((payload, index) =>
        createPackets(payload, index, mtu)
      );

      expect(
        reassemblePackets(packets).map(({ payload }) => toHex(payload))
      ).toEqual(payloads.map(toHex));
    }),
    PROPERTY_OPTIONS
  );
});

test('a lost packet invalidates its own frame and no other', () => {
  fc.assert(
    fc.property(
      payloadsArbitrary,
      mtuArbitrary,
      fc.nat(),
      (payloads, mtu, lossSeed) => {
        const entries = payloads.flatMap((payload, index) =>
          createPackets(payload, index, mtu).map(packet => ({ packet, index }))
        );
        const [lost] = entries.splice(lossSeed % entries.length, 1);

        const frames = reassemblePackets(entries.map(({ packet }) => packet));

        expect(
          frames
            .filter(frame => !frame.isTruncated)
            .map(({ payload }) => toHex(payload))
        ).toEqual(
          payloads.filter((_, index) => index !== lost.index).map(toHex)
        );
      }
    ),
    PROPERTY_OPTIONS
  );
});

test('a frame after any garbage is intact', () => {
  const garbageArbitrary = fc
    .tuple(
      fc.constantFrom([], [0xf1], [0xf1, 0x08], [0xf2], [0xf2, 1]),
      fc.uint8Array({ maxLength: 40 })
    )
    .map(([prefix, rest]) => Uint8Array.from([...prefix, ...rest]));

  fc.assert(
    fc.property(
      fc.array(garbageArbitrary),
      payloadsArbitrary,
      (garbage, [payload]) => {
        const frames = reassemblePackets([
          ...garbage,
          ...createPackets(payload, 0, 23)
        ]);

        expect(frames.at(-1)).toMatchObject({ payload, isTruncated: false });
      }
    ),
    { ...PROPERTY_OPTIONS, numRuns: 1000 }
  );
});

test('a frame that loses a packet is reported with its header and prefix', () => {
  const packets = createPackets(new Uint8Array(40).fill(7), 9, 23);

  const frames = reassemblePackets([packets[0], packets[2]]);

  expect(frames).toEqual([
    {
      flags: 0x08,
      rxId: 1,
      txId: 9,
      payload: new Uint8Array(12).fill(7),
      isTruncated: true
    }
  ]);
});

test('a continuation of the wrong size is not appended', () => {
  const [first, second] = createPackets(new Uint8Array(40), 0, 23);

  const frames = reassemblePackets([first, toBytes('F2 01 AA BB'), second]);

  expect(frames.map(frame => frame.isTruncated)).toEqual([true]);
});
