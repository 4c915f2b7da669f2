import { loadDefaultPairing } from '../../../src/features/review/default-pairing';
import { startRuntime } from '../../support/start-runtime';
import { createPullLog, storeLog } from './log-fixture';

let harness;

beforeEach(async () => {
  harness = await startRuntime();
});

/** Stores a log named after its day in January, and returns its id. */
async function storeDay(day, pulls) {
  const writer = await storeLog(harness, {
    ...createPullLog(pulls),
    name: `Day ${day}`,
    startedAt: new Date(Date.UTC(2026, 0, day)).toISOString()
  });

  return writer.sessionId;
}

async function loadPairNames(sessionId, pullIndex = 0) {
  const { baseline, candidate } = await loadDefaultPairing(
    harness.runtime.logs,
    { sessionId, pullIndex },
    'metric'
  );

  return [baseline, candidate].map(
    side => side && `${side.session.name}, pull ${side.pullIndex + 1}`
  );
}

test('prefers the previous log to another pull of the same log', async () => {
  await storeDay(1, [{}]);
  await storeDay(2, [{}]);
  const sessionId = await storeDay(3, [{}, {}]);

  expect(await loadPairNames(sessionId, 1)).toEqual([
    'Day 2, pull 1',
    'Day 3, pull 2'
  ]);
});

test('prefers the same gear to a nearer log', async () => {
  await storeDay(1, [{ gear: 3 }]);
  await storeDay(2, [{ gear: 2 }]);
  const sessionId = await storeDay(3, [{ gear: 3 }]);

  expect(await loadPairNames(sessionId)).toEqual([
    'Day 1, pull 1',
    'Day 3, pull 1'
  ]);
});

test('prefers the pull that shares the most of the rev range', async () => {
  await storeDay(1, [{ startRpm: 1000 }, { startRpm: 2400 }]);
  const sessionId = await storeDay(2, [{ startRpm: 2500 }]);

  expect(await loadPairNames(sessionId)).toEqual([
    'Day 1, pull 2',
    'Day 2, pull 1'
  ]);
});

test('falls back to another gear', async () => {
  await storeDay(1, [{ gear: 2 }]);
  const sessionId = await storeDay(2, [{ gear: 3 }]);

  expect(await loadPairNames(sessionId)).toEqual([
    'Day 1, pull 1',
    'Day 2, pull 1'
  ]);
});

test('makes the earlier pull the baseline when only a later log has one', async () => {
  const sessionId = await storeDay(1, [{}]);
  await storeDay(2, [{}]);

  expect(await loadPairNames(sessionId)).toEqual([
    'Day 1, pull 1',
    'Day 2, pull 1'
  ]);
});

test('has no baseline when there is no other pull', async () => {
  const sessionId = await storeDay(1, [{}]);

  expect(await loadPairNames(sessionId)).toEqual([null, 'Day 1, pull 1']);
});

test('opens at most eight logs on either side', async () => {
  const sessionIds = [];

  for (let day = 1; day <= 30; day++) {
    sessionIds.push(await storeDay(day, day === 15 ? [{}] : []));
  }

  const openColumns = jest.spyOn(harness.runtime.logs, 'openColumns');
  await loadPairNames(sessionIds[14]);

  expect(openColumns).toHaveBeenCalledTimes(17);
});

test('resolves to null for a pull that does not exist', async () => {
  const reference = { sessionId: await storeDay(1, [{}]), pullIndex: 1 };

  expect(
    await loadDefaultPairing(harness.runtime.logs, reference, 'metric')
  ).toBeNull();
});
