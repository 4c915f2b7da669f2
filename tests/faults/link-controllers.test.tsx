import { screen } from '@testing-library/react-native';
import { getDifferences } from '../support/differences';
import { getGaugeLabel } from '../support/gauge-queries';
import {
  createEnginePids,
  createTransmissionPids,
  getCarValue,
  scriptPid
} from '../support/link-scenario';
import {
  expectGaugeValue,
  expectOnlyCarValues,
  getDistinctValues,
  renderLinkScenario
} from './render-link-scenario';

const ENGINE_PIDS = createEnginePids(8);
const TRANSMISSION_PIDS = createTransmissionPids(2);
const BOTH_PIDS = [...ENGINE_PIDS, ...TRANSMISSION_PIDS];

function expectNoRowGap(log) {
  expect(Math.max(...getDifferences(log.timesMs))).toBeLessThan(50);
}

test('an identifier that a reply omits is unread, and the other seven are right', async () => {
  const omittedPid = ENGINE_PIDS[3];
  const app = await renderLinkScenario(ENGINE_PIDS);
  await app.startLog();

  app.simulator.engine.omitIdentifier(omittedPid.identifierHex);
  await app.advance(15_000);

  expect(getGaugeLabel(omittedPid.name)).toContain('No reply');
  expectGaugeValue(ENGINE_PIDS[4]);
  const [log] = await app.finishLogs();
  expect(getDistinctValues(log, omittedPid)).toEqual([
    getCarValue(omittedPid),
    NaN
  ]);
  expectOnlyCarValues(
    log,
    ENGINE_PIDS.filter(pid => pid !== omittedPid)
  );
  expectNoRowGap(log);
});

test('a transmission that is silent from the start does not disturb the engine', async () => {
  const app = await renderLinkScenario(BOTH_PIDS);
  app.simulator.transmission.setSilent(true);
  await app.startLog();

  await app.advance(15_000);

  expect(getGaugeLabel(TRANSMISSION_PIDS[0].name)).toContain(
    'No reply from the transmission'
  );
  const [log] = await app.finishLogs();
  expect(getDistinctValues(log, TRANSMISSION_PIDS[0])).toEqual([NaN]);
  expectOnlyCarValues(log, ENGINE_PIDS);
  expectNoRowGap(log);
});

test('a transmission that falls silent is unread, then returns without a gap', async () => {
  const [pid] = TRANSMISSION_PIDS;
  const app = await renderLinkScenario(BOTH_PIDS);
  await app.startLog();

  app.simulator.transmission.setSilent(true);
  await app.advance(15_000);
  expect(getGaugeLabel(pid.name)).toContain('No reply from the transmission');
  app.simulator.transmission.setSilent(false);
  await app.advance(2000);

  expectGaugeValue(pid);
  const [log] = await app.finishLogs();
  // Of the 375 rows in 15 s, only those within the reply timeout hold a value.
  expect(
    log.valuesByName[pid.name].filter(Number.isNaN).length
  ).toBeGreaterThanOrEqual(370);
  expectOnlyCarValues(log, ENGINE_PIDS);
  expectNoRowGap(log);
});

test.each([
  ['alone', 1],
  ['among others', 3]
])(
  'the same identifier on both controllers, %s, keeps each value',
  async (_, pidCount) => {
    const shareFirst = index => (index === 0 ? { identifierHex: '1001' } : {});
    const pids = [
      ...createEnginePids(pidCount, shareFirst),
      ...createTransmissionPids(pidCount, shareFirst)
    ];
    const app = await renderLinkScenario(pids);

    await app.startLog();

    pids.forEach(expectGaugeValue);
    expectOnlyCarValues((await app.finishLogs())[0], pids);
  }
);

test('a refusal while both stream shows on its own gauge and no other', async () => {
  const [refusedPid, neighbourPid] = TRANSMISSION_PIDS;
  const app = await renderLinkScenario(BOTH_PIDS);
  await app.startLog();

  app.simulator.transmission.refuseIdentifier(refusedPid.identifierHex, 0x22);
  await app.advance(14_000);
  expect(getGaugeLabel(refusedPid.name)).toContain('ERR 22');
  [...ENGINE_PIDS, neighbourPid].forEach(expectGaugeValue);
  scriptPid(app.simulator, refusedPid);
  await app.advance(2000);

  expectGaugeValue(refusedPid);
  const [log] = await app.finishLogs();
  expect(getDistinctValues(log, refusedPid)).toEqual([
    getCarValue(refusedPid),
    NaN
  ]);
  expectOnlyCarValues(log, ENGINE_PIDS);
});

test('a controller that refuses everything is no link loss, and recovers', async () => {
  const app = await renderLinkScenario(ENGINE_PIDS);
  await app.startLog();

  app.simulator.engine.setRefusalCode(0x22);
  await app.advance(10_000);
  ENGINE_PIDS.forEach(pid =>
    expect(getGaugeLabel(pid.name)).toContain('ERR 22')
  );
  expect(screen.queryByRole('button', { name: 'Reconnect' })).toBeNull();
  app.simulator.engine.setRefusalCode(null);
  await app.advance(3000);

  ENGINE_PIDS.forEach(expectGaugeValue);
  const logs = await app.finishLogs();
  expect(logs.map(log => log.state)).toEqual(['complete']);
  expect(getDistinctValues(logs[0], ENGINE_PIDS[0])).toEqual([
    getCarValue(ENGINE_PIDS[0]),
    NaN
  ]);
});
