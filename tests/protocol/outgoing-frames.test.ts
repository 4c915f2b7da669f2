import {
  encodeCommand,
  encodeUdsRequest,
  getRamListChunkCount
} from '../../src/protocol/outgoing-frames';
import { toHex } from '../support/hex';

function createEntries(count) {
  return Array(count).fill({ addressHex: 'D0012400', byteLength: 2 });
}

function createUpload(overrides) {
  return {
    kind: 'uploadRamList',
    variant: '3E02',
    entries: createEntries(100),
    chunkIndex: 0,
    ...overrides
  };
}

test.each([
  [0x00, '0000'],
  [0x01, 'E803'],
  [0x41, 'E8FD'],
  [0x42, 'FFFF'],
  [0x7f, 'FFFF'],
  [0xf1, '6400'],
  [0xf3, '2C01'],
  [0xf9, '8403']
])('STmin byte %d is sent in microseconds', (stMinByte, valueHex) => {
  const command = { kind: 'setStMin', controller: 'transmission', stMinByte };

  expect(encodeCommand(command, 23).map(toHex)).toEqual([
    `F181E907E1070200${valueHex}`
  ]);
});

test.each([0x80, 0x90, 0xf0, 0xfa, 0x100, -1, 1.5, NaN])(
  'STmin byte %d is refused',
  stMinByte => {
    expect(() =>
      encodeCommand({ kind: 'setStMin', controller: 'engine', stMinByte }, 23)
    ).toThrow(RangeError);
  }
);

test.each([-4, 0x10000, 2.5])('a delay of %d ms is refused', delayMs => {
  expect(() =>
    encodeCommand({ kind: 'setDelay', setting: 'pollDelay', delayMs }, 23)
  ).toThrow(RangeError);
});

test.each([0, 8, 23])(
  'a setting is never split at a reported MTU of %d',
  mtu => {
    const command = { kind: 'setDelay', setting: 'pollDelay', delayMs: 20 };

    expect(encodeCommand(command, mtu).map(toHex)).toEqual([
      'F1830000000002001400'
    ]);
  }
);

test('no packet exceeds 512 bytes at MTU 517', () => {
  const packets = encodeCommand(
    { kind: 'sendRequest', request: createUpload({}) },
    517
  );

  expect(packets.map(packet => packet.length)).toEqual([512, 7]);
});

test.each([[[]], [['F4']], [['F4C']], [['F40C', 'GGGG']], [['F40C00AA11']]])(
  'identifiers %j are refused',
  identifiers => {
    expect(() =>
      encodeUdsRequest({ kind: 'read', controller: 'engine', identifiers })
    ).toThrow(RangeError);
  }
);

test('the older mode 3E upload goes in consecutive chunks of 143 bytes', () => {
  const chunkCount = getRamListChunkCount('3E32', createEntries(100));

  const headers = Array.from({ length: chunkCount }, (_, chunkIndex) =>
    toHex(
      encodeUdsRequest(createUpload({ variant: '3E32', chunkIndex })).slice(
        0,
        8
      )
    )
  );

  expect(headers).toEqual([
    '3E32B001E700008F',
    '3E32B001E78F008F',
    '3E32B001E81E008F',
    '3E32B001E8AD0048'
  ]);
});

test.each([
  ['101 entries', { entries: createEntries(101) }],
  ['a 3-byte value', { entries: [{ addressHex: 'D0012400', byteLength: 3 }] }],
  ['a short address', { entries: [{ addressHex: 'D001', byteLength: 2 }] }],
  ['a chunk after the list', { chunkIndex: 1 }],
  ['a chunk before the list', { chunkIndex: -1 }],
  ['a fractional chunk', { chunkIndex: 0.5 }]
])('a mode 3E upload with %s is refused', (_, overrides) => {
  expect(() => encodeUdsRequest(createUpload(overrides))).toThrow(RangeError);
});
