import {
  EMPTY_READING,
  packReadings,
  unpackReading
} from '../../../src/features/gauges/reading';

const READINGS = [
  { value: 1, min: 0, max: 2 },
  { value: 4_294_967_295, min: -0.1, max: NaN }
];

describe('packed readings', () => {
  it('keep every value exactly', () => {
    const packedReadings = packReadings(READINGS);

    expect([0, 1].map(index => unpackReading(packedReadings, index))).toEqual(
      READINGS
    );
  });

  it('are unread past the end', () => {
    expect(unpackReading(packReadings(READINGS), 2)).toEqual(EMPTY_READING);
  });
});
