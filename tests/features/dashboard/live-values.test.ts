import { EMPTY_READING } from '../../../src/features/gauges/reading';
import { createPid } from '../../support/pid-factory';
import { setUpLiveValues } from './live-values-harness';

const ENGINE_SPEED = createPid({ variable: 'r' });
const BOOST = createPid({ variable: 'b', name: 'Boost', unit: 'bar' });

function setUpWithHistory() {
  const harness = setUpLiveValues([ENGINE_SPEED, BOOST]);

  harness.emitSample(800, -0.7);
  harness.emitSample(6400, 1.8);
  harness.emitSample(3000, 0.2);

  return harness;
}

describe('live values', () => {
  it('are unread before the first sample', () => {
    expect(
      setUpLiveValues([ENGINE_SPEED]).liveValues.getReading(ENGINE_SPEED.id)
    ).toEqual(EMPTY_READING);
  });

  it('track the value, min and max of each PID', () => {
    const { liveValues } = setUpWithHistory();

    expect(liveValues.getReading(ENGINE_SPEED.id)).toEqual({
      value: 3000,
      min: 800,
      max: 6400
    });
    expect(liveValues.getReading(BOOST.id)).toEqual({
      value: 0.2,
      min: -0.7,
      max: 1.8
    });
  });

  it('drop the value but keep min and max when it is unread', () => {
    const { liveValues, emitSample } = setUpWithHistory();

    emitSample(NaN, 0);

    expect(liveValues.getReading(ENGINE_SPEED.id)).toEqual({
      value: NaN,
      min: 800,
      max: 6400
    });
  });

  it('reset every min and max to the current value', () => {
    const { liveValues } = setUpWithHistory();

    liveValues.resetExtremes();

    expect(liveValues.getReading(ENGINE_SPEED.id)).toEqual({
      value: 3000,
      min: 3000,
      max: 3000
    });
    expect(liveValues.getReading(BOOST.id)).toEqual({
      value: 0.2,
      min: 0.2,
      max: 0.2
    });
  });

  it('restart min and max at the next value after a reset while unread', () => {
    const { liveValues, emitSample } = setUpWithHistory();

    emitSample(NaN, 0);
    liveValues.resetExtremes();
    emitSample(1200, 0);

    expect(liveValues.getReading(ENGINE_SPEED.id)).toEqual({
      value: 1200,
      min: 1200,
      max: 1200
    });
  });

  it.each([
    [
      'the link is lost',
      ({ connection }) =>
        connection.store.setState({ linkLossCause: 'ignitionOff' })
    ],
    [
      'the user disconnects',
      ({ connection }) => connection.store.setState({ status: 'idle' })
    ],
    [
      'samples stop arriving',
      ({ samples }) => samples.store.setState({ rowsPerSecond: null })
    ]
  ])('drop the value but keep min and max when %s', (_title, interrupt) => {
    const harness = setUpWithHistory();

    interrupt(harness);

    expect(harness.liveValues.getReading(ENGINE_SPEED.id)).toEqual({
      value: NaN,
      min: 800,
      max: 6400
    });
  });

  it('forget readings from before a change to the PID list', () => {
    const { liveValues, pidList } = setUpWithHistory();

    pidList.store.setState({ pids: [{ ...ENGINE_SPEED, scale: 4 }] });

    expect(liveValues.getReading(ENGINE_SPEED.id)).toEqual(EMPTY_READING);
  });

  it('follow the order of a changed PID list', () => {
    const { liveValues, pidList, emitSample } = setUpWithHistory();

    pidList.store.setState({ pids: [BOOST, ENGINE_SPEED] });
    emitSample(1.1, 5000);

    expect(liveValues.getReading(ENGINE_SPEED.id)).toEqual({
      value: 5000,
      min: 5000,
      max: 5000
    });
  });
});
