import { describeGauge } from '../../../src/features/gauges/gauge-label';
import { EMPTY_READING } from '../../../src/features/gauges/reading';
import { createPidDefinition } from '../../support/pid-factory';

const GAUGE = {
  channel: createPidDefinition({
    name: 'Boost',
    unit: 'bar',
    decimalPlaces: 2
  }),
  style: 'ROUND',
  fault: null
};
const READING = { value: 1.62, min: -0.71, max: 1.78 };

describe('describeGauge', () => {
  it('gives the name, value, min, max and style', () => {
    expect(describeGauge(GAUGE, READING, false)).toBe(
      'Boost, 1.62 bar, min -0.71, max 1.78, round gauge'
    );
  });

  it('gives a dash for an unread value', () => {
    expect(describeGauge(GAUGE, EMPTY_READING, false)).toBe(
      'Boost, — no reading, round gauge'
    );
  });

  it('names the warning state', () => {
    expect(describeGauge(GAUGE, READING, true)).toContain(', warning, ');
  });

  it('gives a fault in place of the value', () => {
    const fault = { title: 'ERR 33', detail: 'Locked' };

    expect(describeGauge({ ...GAUGE, fault }, READING, false)).toBe(
      'Boost, ERR 33, Locked, round gauge'
    );
  });
});
