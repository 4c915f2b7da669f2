import { act } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { getDifferences } from '../support/differences';
import { LABEL_DELAY_MS } from '../support/gauge-queries';
import { toHex } from '../support/hex';
import {
  createEnginePids,
  createRamPids,
  scriptCounter
} from '../support/link-scenario';
import {
  expectGaugeValue,
  expectOnlyCarValues,
  renderLinkScenario
} from './render-link-scenario';

const SMALLEST_MTU = { simulatorOptions: { link: { mtu: 23 } } };
const CONTINUATION_MARKER = 0xf2;

// With its response id, the reply to this list has 167 bytes.
const RAM_PIDS = createRamPids(83, index => ({
  tabField: index < 2 ? '' : 'Other'
}));

test('an MTU of 23 logs every value', async () => {
  const pids = [...RAM_PIDS, ...createEnginePids(8)];
  const app = await renderLinkScenario(pids, SMALLEST_MTU);

  await app.startLog();

  expectGaugeValue(pids[1]);
  const [log] = await app.finishLogs();
  expectOnlyCarValues(log, pids);
});

test.each([
  ['a middle packet', 4],
  ['its last packet', 9]
])(
  'a split reply that loses %s is one unread row',
  async (_, sequenceNumber) => {
    const [counterPid, constantPid] = RAM_PIDS;
    const app = await renderLinkScenario(RAM_PIDS, SMALLEST_MTU);
    scriptCounter(app.simulator, counterPid);
    await app.startLog();

    app.simulator.dropNotification(
      packet =>
        packet[0] === CONTINUATION_MARKER && packet[1] === sequenceNumber
    );
    await app.advance(LABEL_DELAY_MS);

    expectGaugeValue(constantPid);
    const [log] = await app.finishLogs();
    const counts = log.valuesByName[counterPid.name];
    const unreadIndex = counts.findIndex(Number.isNaN);
    expect(counts.filter(Number.isNaN)).toHaveLength(1);
    expect(counts[unreadIndex + 1]).toBe(counts[unreadIndex - 1] + 2);
    expect(
      RAM_PIDS.map(pid => log.valuesByName[pid.name][unreadIndex])
    ).toEqual(RAM_PIDS.map(() => NaN));
    expect(
      getDifferences(log.timesMs.slice(unreadIndex - 1, unreadIndex + 2))
    ).toEqual([40, 40]);
  }
);

test('garbage between replies changes no row', async () => {
  const pids = [...createRamPids(2), ...createEnginePids(2)];
  const app = await renderLinkScenario(pids);
  const headerHexes = [
    '',
    'F1',
    'F2',
    'F108',
    'F100123456780300',
    'F1009A00BCDE03007E',
    'F10077777777030062'
  ];
  const garbageHexes = fc
    .sample(
      fc.tuple(
        fc.constantFrom(...headerHexes),
        fc.uint8Array({ maxLength: 30 })
      ),
      { seed: 7, numRuns: 100 }
    )
    .map(([headerHex, bytes]) => headerHex + toHex(bytes));
  await app.startLog();

  await act(async () => {
    for (const garbageHex of garbageHexes) {
      app.simulator.injectNotification(garbageHex);
      await app.clock.advance(45);
    }
  });

  expectGaugeValue(pids[1]);
  const [log] = await app.finishLogs();
  expectOnlyCarValues(log, pids);
  expect(new Set(getDifferences(log.timesMs).slice(3))).toEqual(new Set([40]));
});
