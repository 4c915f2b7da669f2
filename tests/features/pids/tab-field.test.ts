import * as fc from 'fast-check';
import {
  findTabFieldError,
  formatTabField,
  getTabNames,
  parseTabField
} from '../../../src/features/pids/tab-field';

it.each([
  ['', 'Default', null, null],
  ['Airflow|BAR_H', 'Airflow', 'BAR_H', null],
  [' DEFAULT | round | 0 ', 'Default', 'ROUND', 0],
  ['|NUMBER', 'Default', 'NUMBER', null],
  ['Fuel||3;', 'Fuel', null, 3]
])('parses "%s"', (tabField, tabName, style, position) => {
  expect(parseTabField(tabField)).toEqual({
    placements: [{ tabName, style, position }],
    hasUnknownStyle: false
  });
});

it('falls back to the default style for an unknown one', () => {
  expect(parseTabField('Fuel|DIAL|2')).toEqual({
    placements: [{ tabName: 'Fuel', style: null, position: 2 }],
    hasUnknownStyle: true
  });
});

it('places a gauge once per tab', () => {
  const { placements } = parseTabField('Air;Default|ROUND|0;AIR|BAR_V');

  expect(formatTabField(placements)).toBe('Air;Default|ROUND|0');
});

it.each(['A|ROUND|-1', 'A|ROUND|1.5', 'A|ROUND|first', 'A|ROUND|1|2'])(
  'reports an error in %s',
  tabField => {
    expect(findTabFieldError(tabField)).toMatch(/position/i);
  }
);

it('lists Default first and then tabs by first appearance', () => {
  const pids = ['Fuel;Air', 'AIR', 'default'].map(tabField => ({ tabField }));

  expect(getTabNames(pids)).toEqual(['Default', 'Fuel', 'Air']);
});

it('formats any parsed text as a valid field with the same placements', () => {
  const unit = fc.constantFrom(...'|; aA01-.', 'round', 'Default');

  fc.assert(
    fc.property(fc.string({ unit, maxLength: 12 }), text => {
      const { placements } = parseTabField(text);
      const formatted = formatTabField(placements);

      expect(findTabFieldError(formatted)).toBeNull();
      expect(parseTabField(formatted).placements).toEqual(placements);
    }),
    { seed: 1, numRuns: 500 }
  );
});
