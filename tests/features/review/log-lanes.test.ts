import { loadLogLanes } from '../../../src/features/review/log-lanes';
import { createLogChannel, createMemoryColumns } from './log-fixture';

const BOOST_GROUP = { channelIndexes: [0], targetIndex: 1 };

function createColumns(boostOverrides = {}) {
  return createMemoryColumns({
    channels: [
      createLogChannel('Boost', 'bar', { decimalPlaces: 2, ...boostOverrides }),
      createLogChannel('Boost SP', 'kPa'),
      createLogChannel('Engine Speed', 'rpm')
    ],
    rows: [[1.5, 160, 3000]]
  });
}

const getValues = lane => lane.series.map(({ trace }) => trace.yValues[0]);

test('converts a target to the unit of its value', async () => {
  const [lane] = await loadLogLanes(createColumns(), [BOOST_GROUP], 'metric');

  expect(lane.unit).toBe('bar');
  expect(getValues(lane)).toEqual([1.5, expect.closeTo(1.6)]);
});

test('converts a lane to the display unit and adjusts its decimals', async () => {
  const [lane] = await loadLogLanes(createColumns(), [BOOST_GROUP], 'imperial');

  expect(lane).toMatchObject({ unit: 'psi', decimalPlaces: 1 });
  expect(getValues(lane)).toEqual([
    expect.closeTo(21.756),
    expect.closeTo(23.206)
  ]);
});

test('shows the decimals of its finest channel', async () => {
  const columns = createColumns({ decimalPlaces: 0 });
  const [lane] = await loadLogLanes(columns, [BOOST_GROUP], 'metric');

  expect(lane.decimalPlaces).toBe(2);
});

test('keeps a fixed unit', async () => {
  const columns = createColumns({ isUnitFixed: true });
  const [lane] = await loadLogLanes(columns, [BOOST_GROUP], 'imperial');

  expect(lane.unit).toBe('bar');
});

test('reads only the channels that are graphed', async () => {
  const columns = createColumns();
  const readChannel = jest.spyOn(columns, 'readChannel');

  await loadLogLanes(columns, [BOOST_GROUP], 'metric');

  expect(readChannel.mock.calls).toEqual([[0], [1]]);
});
