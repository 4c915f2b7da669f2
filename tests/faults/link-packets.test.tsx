import { act } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { getGaugeLabel, LABEL_DELAY_MS } from '../support/gauge-queries';
import {
  createEnginePids,
  createRamPids,
  getCarValue,
  getSteps,
  scriptCounter
} from '../support/link-scenario';
import { getDistinctValues, renderLinkScenario } from './render-link-scenario';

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

  expect(getGaugeLabel(pids[1].name)).toContain(`${getCarValue(pids[1])} rpm`);
  const [log] = await app.finishLogs();
  expect(pids.map(pid => getDistinctValues(log, pid))).toEqual(
    pids.map(pid => [getCarValue(pid)])
  );
});

test.each([
  ['a middle piece', 4],
  ['its last piece', 9]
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

    expect(getGaugeLabel(constantPid.name)).toContain(
      `${getCarValue(constantPid)} rpm`
    );
    const [log] = await app.finishLogs();
    const counts = log.valuesByName[counterPid.name];
    const unreadIndex = counts.findIndex(Number.isNaN);
    expect(counts.filter(Number.isNaN)).toHaveLength(1);
    expect(counts[unreadIndex + 1]).toBe(counts[unreadIndex - 1] + 2);
    expect(
      RAM_PIDS.map(pid => log.valuesByName[pid.name][unreadIndex])
    ).toEqual(RAM_PIDS.map(() => NaN));
    expect(
      getSteps(log.timesMs.slice(unreadIndex - 1, unreadIndex + 2))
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
    .map(
      ([headerHex, bytes]) => headerHex + Buffer.from(bytes).toString('hex')
    );
  await app.startLog();

  await act(async () => {
    for (const garbageHex of garbageHexes) {
      app.simulator.injectNotification(garbageHex);
      await app.clock.advance(45);
    }
  });

  expect(getGaugeLabel(pids[1].name)).toContain(`${getCarValue(pids[1])} rpm`);
  const [log] = await app.finishLogs();
  expect(pids.map(pid => getDistinctValues(log, pid))).toEqual(
    pids.map(pid => [getCarValue(pid)])
  );
  expect(new Set(getSteps(log.timesMs).slice(3))).toEqual(new Set([40]));
});
