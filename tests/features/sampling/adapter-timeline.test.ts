import { createVirtualClock } from '../../../dev/simulator/virtual-clock';
import { createAdapterTimeline } from '../../../src/features/sampling/adapter-timeline';

test.each([
  ['continues across the wrap', [0xffffffec, 0, 20], [0, 20, 40]],
  ['keeps replies that are stamped out of order', [100, 98, 120], [0, -2, 20]],
  ['skips a single outlier', [100, 9e8, 140], [0, null, 40]],
  ['keeps a confirmed gap', [100, 60_100, 60_140], [0, null, 60_040]]
])('the timeline %s', (_, uptimesMs, expectedMs) => {
  const toTimestampMs = createAdapterTimeline(createVirtualClock());

  expect(uptimesMs.map(uptimeMs => toTimestampMs(uptimeMs, false))).toEqual(
    expectedMs
  );
});

test('the phone’s clock bridges a restart of the adapter', () => {
  const clock = createVirtualClock();
  const toTimestampMs = createAdapterTimeline(clock);
  toTimestampMs(500_000, true);

  clock.skip(7000);

  expect([toTimestampMs(3000, true), toTimestampMs(3040, false)]).toEqual([
    7000, 7040
  ]);
});
