import { getFrameOrigin } from '../../src/protocol/frame';
import { createFrameReassembler } from '../../src/protocol/frame-reassembler';
import {
  encodeCommand,
  encodeUdsRequest
} from '../../src/protocol/outgoing-frames';
import vectors from '../fixtures/adapter-vectors.json';
import { toBytes, toHex } from '../support/hex';

const RAM_LIST = [
  { addressHex: 'D0012400', byteLength: 2 },
  { addressHex: 'D000F39A', byteLength: 1 },
  { addressHex: 'D00097B4', byteLength: 4 }
];
const EIGHT_IDENTIFIERS = 'F40C 202A 2029 39C0 39C1 2004 1070 2033'.split(' ');

function getVector(name) {
  return vectors.find(vector => vector.name === name);
}

function reassembleFrames(vector) {
  const frames = [];
  const addPacket = createFrameReassembler(frame => frames.push(frame));
  vector.notifications.forEach(({ hex }) => addPacket(toBytes(hex)));

  return frames;
}

function createRead(kind, controller, identifiers) {
  return { kind, request: { kind: 'read', controller, identifiers } };
}

test.each(vectors)('reassembles the notifications of $name', vector => {
  expect(
    reassembleFrames(vector).map(({ payload, ...fields }) => ({
      ...fields,
      payload: toHex(payload)
    }))
  ).toEqual(
    vector.expected_frames.map(frame => ({
      flags: parseInt(frame.flags, 16),
      rxId: parseInt(frame.rx_id, 16),
      txId: parseInt(frame.tx_id, 16),
      payload: frame.payload,
      isTruncated: false
    }))
  );
});

test.each([
  ['single_engine_request', createRead('sendRequest', 'engine', ['F40C'])],
  [
    'single_transmission_request',
    createRead('sendRequest', 'transmission', ['2104'])
  ],
  [
    'eight_identifier_request',
    createRead('sendRequest', 'engine', EIGHT_IDENTIFIERS)
  ],
  [
    'split_write_two_chunks',
    createRead('sendRequest', 'engine', EIGHT_IDENTIFIERS)
  ],
  ['persist_add_sends_once', createRead('addPollRequest', 'engine', ['F40C'])],
  ['persist_enable_without_payload', { kind: 'startPolling' }],
  ['persist_start_and_clear', { kind: 'stopPolling', controller: 'engine' }],
  ['version_probe_fork', { kind: 'getSetting', setting: 'firmwareVersion' }],
  [
    'setting_persist_delay_set_get',
    { kind: 'getSetting', setting: 'pollDelay' }
  ],
  [
    'setting_persist_delay_set_get',
    { kind: 'setDelay', setting: 'pollDelay', delayMs: 50 }
  ],
  [
    'setting_queue_delay_set_get',
    { kind: 'setDelay', setting: 'queueDelay', delayMs: 0 }
  ],
  [
    'stmin_override_10000_us',
    { kind: 'setStMin', controller: 'engine', stMinByte: 10 }
  ]
])('writes the packets that the firmware took in %s', (name, command) => {
  const { mtu, ble_writes: writes } = getVector(name);

  expect(writes.map(({ hex }) => hex)).toEqual(
    expect.arrayContaining(encodeCommand(command, mtu).map(toHex))
  );
});

test.each([
  ['mode_3e_02_04_transport', '3E02'],
  ['mode_3e_32_33_transport', '3E32']
])('builds the upload and the poll of %s', (name, variant) => {
  const requests = [
    { kind: 'uploadRamList', variant, entries: RAM_LIST, chunkIndex: 0 },
    { kind: 'pollRamList', variant }
  ];

  expect(requests.map(request => toHex(encodeUdsRequest(request)))).toEqual(
    getVector(name)
      .ecu_requests.slice(0, 2)
      .map(({ payload }) => payload)
  );
});

test('a polled reply carries the uptime at which it arrived', () => {
  const vector = getVector('persist_timestamp_word_order');

  expect(reassembleFrames(vector).map(getFrameOrigin)).toEqual(
    vector.notifications.map(({ time_ms: timeMs }) => ({
      kind: 'poll',
      uptimeMs: Math.floor(timeMs)
    }))
  );
});

test.each([
  ['single_engine_request', { kind: 'controller', controller: 'engine' }],
  [
    'single_transmission_request',
    { kind: 'controller', controller: 'transmission' }
  ],
  [
    'persist_stop_reply_in_flight',
    { kind: 'controller', controller: 'engine' }
  ],
  ['setting_persist_delay_set_get', { kind: 'setting' }]
])('the last frame of %s is not taken for a timestamp', (name, origin) => {
  expect(getFrameOrigin(reassembleFrames(getVector(name)).at(-1))).toEqual(
    origin
  );
});
