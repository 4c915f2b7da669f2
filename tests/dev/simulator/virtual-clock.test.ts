import { createVirtualClock } from '../../../dev/simulator/virtual-clock';

describe('virtual clock', () => {
  it('runs timeouts in due order, each at its own time', async () => {
    const clock = createVirtualClock();
    const timesMs = [];
    const recordTime = () => timesMs.push(clock.getMonotonicMs());
    clock.scheduleTimeout(recordTime, 30);
    clock.scheduleTimeout(recordTime, 10);
    clock.scheduleTimeout(recordTime, 31);

    await clock.advance(30);

    expect(timesMs).toEqual([10, 30]);
  });

  it('runs a timeout that a promise chain schedules on the way', async () => {
    const clock = createVirtualClock();
    const callback = jest.fn();
    void new Promise(resolve => clock.scheduleTimeout(resolve, 10)).then(() =>
      clock.scheduleTimeout(callback, 10)
    );

    await clock.advance(20);

    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('runs a skipped timeout late', async () => {
    const clock = createVirtualClock();
    const timesMs = [];
    clock.scheduleTimeout(() => timesMs.push(clock.getMonotonicMs()), 10);

    clock.skip(500);
    await clock.advance(0);

    expect(timesMs).toEqual([500]);
  });

  it('stops counting a cancelled timeout', () => {
    const clock = createVirtualClock();
    const cancelTimeout = clock.scheduleTimeout(jest.fn(), 10);

    cancelTimeout();

    expect(clock.getPendingTimeoutCount()).toBe(0);
  });
});
