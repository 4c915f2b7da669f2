import { convertChannel } from '../../../src/features/gauges/display-channel';
import { getDisplayConversion } from '../../../src/lib/units';
import { createPidDefinition } from '../../support/pid-factory';

function convertToImperial(overrides) {
  const channel = createPidDefinition(overrides);

  return convertChannel(channel, getDisplayConversion(channel, 'imperial'));
}

describe('convertChannel', () => {
  it('converts the range and the limits that are set', () => {
    expect(
      convertToImperial({ unit: '°C', rangeMin: 0, rangeMax: 100, warnMax: 60 })
    ).toMatchObject({
      unit: '°F',
      rangeMin: expect.closeTo(32),
      rangeMax: expect.closeTo(212),
      warnMin: null,
      warnMax: expect.closeTo(140)
    });
  });

  it('hides a unit that only repeats the name', () => {
    expect(convertToImperial({ name: 'Gear', unit: 'gear' }).unit).toBe('');
  });

  it('keeps the resolution: two decimals of bar are one of psi', () => {
    expect(
      convertToImperial({ unit: 'bar', decimalPlaces: 2 }).decimalPlaces
    ).toBe(1);
  });
});
