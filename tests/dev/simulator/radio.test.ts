import { SIMULATED_DEVICE_ID } from '../../../dev/simulator/simulator';
import { connectSimulator, createRequestHex } from './connect-simulator';

const GET_DELAY_HEX = 'F1C3000000000000';
const POLL_GEAR_HEX = createRequestHex('05', 'engine', '22210F');

function getTimestampMs(notificationHex) {
  const bytes = Buffer.from(notificationHex, 'hex');

  return bytes.readUInt16LE(2) * 0x10000 + bytes.readUInt16LE(4);
}

describe('simulated link', () => {
  it('takes two connection intervals for a settings read', async () => {
    const { clock, notifications, writeHex } = await connectSimulator();

    await writeHex(GET_DELAY_HEX);
    await clock.advance(29);
    expect(notifications).toEqual([]);
    await clock.advance(1);

    expect(notifications).toEqual(['F1000000000002001400']);
  });

  it('takes 14 ms for each request of 8 identifiers', async () => {
    const { clock, notifications, writeHex } = await connectSimulator();
    await writeHex('F181E807E0070200 9001');
    await writeHex('F183000000000200 0000');

    await writeHex(createRequestHex('05', 'engine', `22${'F40C'.repeat(8)}`));
    await clock.advance(2000);

    const timestampsMs = notifications.map(getTimestampMs);
    expect(timestampsMs[100] - timestampsMs[0]).toBe(1400);
  });

  it('keeps polling at its own pace while the app is suspended', async () => {
    const { clock, notifications, writeHex } = await connectSimulator();
    await writeHex(POLL_GEAR_HEX);
    await clock.advance(600);
    notifications.length = 0;

    clock.skip(30_000);
    await clock.advance(0);

    expect(notifications).toHaveLength(1500);
  });

  it('wraps its timestamps at 32 bits', async () => {
    const { clock, notifications, writeHex } = await connectSimulator({
      initialUptimeMs: 2 ** 32 - 1000
    });

    await writeHex(POLL_GEAR_HEX);
    await clock.advance(1000);

    expect(getTimestampMs(notifications[0])).toBeGreaterThan(2 ** 32 - 1000);
    expect(getTimestampMs(notifications.at(-1))).toBeLessThan(1000);
  });

  it('delivers held notifications on release', async () => {
    const { simulator, notifications, sendRequest } = await connectSimulator();
    simulator.holdNotifications();
    expect(await sendRequest('22210F')).toEqual([]);

    simulator.releaseNotifications();

    expect(notifications).toHaveLength(1);
  });

  it('drops only the first notification that matches', async () => {
    const { simulator, sendRequest } = await connectSimulator();
    simulator.dropNotification(packet => packet[8] === 0x7f);

    expect(await sendRequest('22210F')).toEqual(['62210F0003']);
    expect(await sendRequest('22ABCD')).toEqual([]);
    expect(await sendRequest('22ABCD')).toEqual(['7F2231']);
  });

  it('rejects a write that exceeds the MTU', async () => {
    const { writeHex } = await connectSimulator({ link: { mtu: 23 } });

    await expect(writeHex('00'.repeat(21))).rejects.toThrow('exceeds MTU 23');
  });

  it('drops the link on the scripted write', async () => {
    const { simulator, writeHex } = await connectSimulator();
    const onDisconnect = jest.fn();
    simulator.transport.onDisconnect(onDisconnect);
    simulator.dropLinkOnWrite(2);

    await writeHex(GET_DELAY_HEX);

    await expect(writeHex(GET_DELAY_HEX)).rejects.toThrow('not connected');
    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('times out a connect to an unpowered adapter', async () => {
    const { clock, simulator } = await connectSimulator();
    simulator.setAdapterPowered(false);
    const onError = jest.fn();

    simulator.transport.connect(SIMULATED_DEVICE_ID).catch(onError);
    await clock.advance(11_000);

    expect(onError.mock.calls[0][0].message).toContain('timed out');
  });

  it('holds no timeout after a disconnect', async () => {
    const { clock, simulator, writeHex } = await connectSimulator();
    await writeHex(POLL_GEAR_HEX);
    await clock.advance(500);

    await simulator.transport.disconnect();
    await clock.advance(100);

    expect(clock.getPendingTimeoutCount()).toBe(0);
  });
});
