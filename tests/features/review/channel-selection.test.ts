import {
  mergeRememberedNames,
  restoreSelection,
  revealChannels,
  toggleChannel
} from '../../../src/features/review/channel-selection';
import {
  createLaneContext,
  groupLanes
} from '../../../src/features/review/lane-groups';
import { createLogChannel } from './log-fixture';

const [RPM, BOOST, BOOST_TARGET, KNOCK_1, KNOCK_2] = [0, 1, 2, 3, 4];
const OTHER_INDEXES = Array.from({ length: 10 }, (_, index) => index + 5);
const channels = [
  createLogChannel('Engine Speed', 'rpm'),
  createLogChannel('Boost', 'bar'),
  createLogChannel('Boost SP', 'kPa'),
  createLogChannel('Knock Cyl 1', '°'),
  createLogChannel('Knock Cyl 2', '°'),
  ...OTHER_INDEXES.map(index => createLogChannel(`Sensor ${index}`))
];
const context = createLaneContext(channels, [KNOCK_1, KNOCK_2]);

describe('groupLanes', () => {
  test('puts a value and its target in one lane, in either order', () => {
    expect(groupLanes([BOOST_TARGET, RPM, BOOST], context)).toEqual([
      { channelIndexes: [RPM], targetIndex: null },
      { channelIndexes: [BOOST], targetIndex: BOOST_TARGET }
    ]);
  });

  test('gives a target its own lane when its value is not selected', () => {
    expect(groupLanes([BOOST_TARGET], context)).toEqual([
      { channelIndexes: [BOOST_TARGET], targetIndex: null }
    ]);
  });

  test('puts the knock channels in one lane, in the order of the log', () => {
    expect(groupLanes([KNOCK_2, RPM, KNOCK_1], context)[0]).toEqual({
      channelIndexes: [KNOCK_1, KNOCK_2],
      targetIndex: null
    });
  });
});

describe('toggleChannel', () => {
  test('adds the target with its value', () => {
    expect(toggleChannel([RPM], BOOST, context)).toEqual([
      RPM,
      BOOST,
      BOOST_TARGET
    ]);
  });

  test('removes the target with its value', () => {
    expect(toggleChannel([BOOST, BOOST_TARGET], BOOST, context)).toEqual([]);
  });

  test('removes a target alone', () => {
    expect(toggleChannel([BOOST, BOOST_TARGET], BOOST_TARGET, context)).toEqual(
      [BOOST]
    );
  });

  test('refuses an eleventh lane', () => {
    expect(toggleChannel(OTHER_INDEXES, RPM, context)).toBeNull();
  });

  test('adds to a shared lane when all lanes are in use', () => {
    const selectedIndexes = [KNOCK_1, ...OTHER_INDEXES.slice(1)];

    expect(toggleChannel(selectedIndexes, KNOCK_2, context)).toContain(KNOCK_2);
  });
});

describe('restoreSelection', () => {
  test('selects the remembered names that the log has, in their order', () => {
    expect(
      restoreSelection(['Boost', 'Torque', 'Engine Speed'], [KNOCK_1], context)
    ).toEqual([BOOST, RPM]);
  });

  test('selects the defaults when the log has none of the names', () => {
    expect(restoreSelection(['Torque'], [KNOCK_1], context)).toEqual([KNOCK_1]);
  });

  test('stops at the lane limit', () => {
    expect(restoreSelection([], [...OTHER_INDEXES, RPM], context)).toEqual(
      OTHER_INDEXES
    );
  });
});

test('mergeRememberedNames keeps the names that only other logs have', () => {
  expect(mergeRememberedNames(['Torque', 'Boost'], [RPM], channels)).toEqual([
    'Engine Speed',
    'Torque'
  ]);
});

describe('revealChannels', () => {
  test('leaves channels that are in view where they are', () => {
    expect(revealChannels([RPM, KNOCK_1], [KNOCK_1], context)).toEqual([
      RPM,
      KNOCK_1
    ]);
  });

  test('adds a channel first, and drops the last lane to make room', () => {
    expect(revealChannels(OTHER_INDEXES, [KNOCK_1], context)).toEqual([
      KNOCK_1,
      ...OTHER_INDEXES.slice(0, -1)
    ]);
  });

  test('moves a lane from below the screen to the top', () => {
    const selectedIndexes = [...OTHER_INDEXES.slice(0, 6), RPM];

    expect(revealChannels(selectedIndexes, [RPM], context)[0]).toBe(RPM);
  });
});
