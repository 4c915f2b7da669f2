import { createVirtualClock } from '../../dev/simulator/virtual-clock';
import { AbortError } from '../../src/lib/cancellation';
import { createEmitter } from '../../src/lib/subscription';
import { createAdapterClient } from '../../src/protocol/adapter-client';
import { probeFirmware } from '../../src/protocol/firmware-probe';
import { readCalibration } from '../../src/protocol/identifier-reads';
import { toBytes, toHex } from '../support/hex';

const READ_RPM = { kind: 'read', controller: 'engine', identifiers: ['F40C'] };
const GET_DELAY = 'F1C3000000000000';
const GET_VERSION = 'F1D5000000000000';
const DELAY_REPLY = 'F1 00 0000 0000 0200 1400';

/** `repliesByPacket` maps a written packet to the notification that answers it. */
function createClient(repliesByPacket = {}) {
  const clock = createVirtualClock();
  const notifications = createEmitter();
  const abortController = new AbortController();
  const writtenPackets = [];
  const emitNotification = hex => notifications.emit(toBytes(hex));
  const transport = {
    getMtu: () => 185,
    onNotify: notifications.subscribe,
    async write(packet) {
      const replyHex = repliesByPacket[toHex(packet)];
      writtenPackets.push(toHex(packet));

      if (replyHex) {
        clock.scheduleTimeout(() => emitNotification(replyHex), 30);
      }
    }
  };
  const client = createAdapterClient({
    transport,
    clock,
    signal: abortController.signal
  });

  async function settlePromise(promise) {
    await clock.advance(30_000);

    return promise;
  }

  return {
    client,
    clock,
    transport,
    abortController,
    writtenPackets,
    emitNotification,
    settlePromise
  };
}

describe('a request', () => {
  test.each([
    ['the other controller', 'F1 00 E107 E907 0500 62F40C0001'],
    ['another identifier', 'F1 00 E007 E807 0500 62202A0001'],
    ['another service', 'F1 00 E007 E807 0300 7F3E13'],
    ['a polled request', 'F1 00 0100 FEFF 0500 62F40C0001']
  ])('ignores the reply of %s', async (_, replyHex) => {
    const { client, emitNotification, settlePromise } = createClient();
    const reply = client.sendRequest(READ_RPM);

    emitNotification(replyHex);

    expect(await settlePromise(reply)).toEqual({ kind: 'noReply' });
  });

  test('waits past its timeout after "response pending"', async () => {
    const { client, clock, emitNotification } = createClient();
    const reply = client.sendRequest(READ_RPM);

    emitNotification('F1 00 E007 E807 0300 7F2278');
    await clock.advance(4000);
    emitNotification('F1 00 E007 E807 0500 62F40C2EE0');

    expect(await reply).toEqual({
      kind: 'positive',
      payload: toBytes('62F40C2EE0')
    });
  });

  test('times out on a controller that stays pending', async () => {
    const { client, clock, emitNotification } = createClient();
    const reply = client.sendRequest(READ_RPM);

    for (let second = 0; second < 10; second += 1) {
      emitNotification('F1 00 E007 E807 0300 7F2278');
      await clock.advance(1000);
    }

    expect(await reply).toEqual({ kind: 'noReply' });
  });

  test('times out when its write fails', async () => {
    const { client, transport, settlePromise } = createClient();
    transport.write = () => Promise.reject(new Error('GATT error 133'));

    expect(await settlePromise(client.sendRequest(READ_RPM))).toEqual({
      kind: 'noReply'
    });
  });

  test('is rejected by an abort, which leaves no timer', async () => {
    const { client, clock, abortController } = createClient();
    const reply = client.sendRequest(READ_RPM);

    abortController.abort();

    await expect(reply).rejects.toThrow(AbortError);
    expect(clock.getPendingTimeoutCount()).toBe(0);
  });
});

describe('the firmware probe', () => {
  test('stops polling and reads two settings', async () => {
    const { client, settlePromise, writtenPackets } = createClient({
      [GET_DELAY]: DELAY_REPLY
    });

    expect(await settlePromise(probeFirmware(client))).toEqual({
      kind: 'compatible',
      firmwareVersion: null
    });
    expect(writtenPackets).toEqual([
      'F102E807E0070000',
      GET_DELAY,
      GET_VERSION
    ]);
  });

  test.each([
    ['v1.12', 'compatible'],
    ['v0.2', 'compatible'],
    ['v0.31', 'compatible'],
    ['beta', 'compatible'],
    ['v0.1', 'firmwareTooOld'],
    ['v0.19', 'firmwareTooOld']
  ])('judges version %s as a decimal', async (firmwareVersion, kind) => {
    const { client, settlePromise } = createClient({
      [GET_DELAY]: DELAY_REPLY,
      [GET_VERSION]: `F1 95 0000 0000 0${firmwareVersion.length}00 ${toHex(firmwareVersion)}`
    });

    expect(await settlePromise(probeFirmware(client))).toEqual({
      kind,
      firmwareVersion
    });
  });

  test('takes a clone’s zero bytes as "not reported"', async () => {
    const { client, settlePromise } = createClient({
      [GET_DELAY]: 'F1 C3 0000 0000 0200 1400',
      [GET_VERSION]: 'F1 D5 0000 0000 0400 00000000'
    });

    expect(await settlePromise(probeFirmware(client))).toEqual({
      kind: 'compatible',
      firmwareVersion: null
    });
  });

  test('blocks after three unanswered reads', async () => {
    const { client, settlePromise, writtenPackets } = createClient();

    expect(await settlePromise(probeFirmware(client))).toEqual({
      kind: 'incompatibleAdapter'
    });
    expect(writtenPackets.slice(1)).toEqual(Array(3).fill(GET_DELAY));
  });
});

test('the calibration keeps the fields that the ECU answers', async () => {
  const { client, settlePromise, writtenPackets } = createClient({
    F100E807E007030022F187: `F1 00 E007 E807 0E00 62F187 ${toHex('5G0906259L ')}`,
    F100E807E007030022F189: 'F1 00 E007 E807 0300 7F2231',
    F100E807E007030022F806: 'F1 00 E007 E807 0700 62F806 0A1B2C3D'
  });

  expect(await settlePromise(readCalibration(client))).toEqual({
    partNumber: '5G0906259L',
    softwareVersion: null,
    verificationNumber: '0A1B2C3D',
    fileName: null
  });
  expect(writtenPackets).toHaveLength(3);
});
