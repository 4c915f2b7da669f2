import {
  convertDecimalPlaces,
  convertValue,
  findConversion,
  getDisplayConversion
} from '../../src/lib/units';

describe('getDisplayConversion', () => {
  it.each([
    [100, '°C', 'imperial', 212, '°F'],
    [-40, 'degF', 'metric', -40, '°C'],
    [1, 'bar', 'imperial', 14.5038, 'psi'],
    [200, 'kpa', 'imperial', 29.0075, 'psi'],
    [29.0075, 'psi', 'metric', 2, 'bar'],
    [100, 'km/hr', 'imperial', 62.1371, 'mph'],
    [400, 'nm', 'imperial', 295.0249, 'lb-ft'],
    [200, 'kpa', 'metric', 200, 'kPa'],
    [6000, 'rpm', 'imperial', 6000, 'rpm']
  ])(
    'shows %d %s in %s as %d %s',
    (value, unit, system, expectedValue, expectedUnit) => {
      const conversion = getDisplayConversion(
        { unit, isUnitFixed: false },
        system
      );

      expect(conversion.unit).toBe(expectedUnit);
      expect(convertValue(value, conversion)).toBeCloseTo(expectedValue, 3);
    }
  );

  it('leaves a fixed unit unconverted', () => {
    expect(
      getDisplayConversion({ unit: 'psi', isUnitFixed: true }, 'metric')
    ).toEqual({ unit: 'psi', scale: 1, offset: 0 });
  });
});

it('finds no conversion between different quantities', () => {
  expect(findConversion('bar', '°C')).toBeNull();
});

it('adds a decimal place when psi is shown as bar', () => {
  expect(convertDecimalPlaces(1, findConversion('psi', 'bar'))).toBe(2);
});
