import Papa from 'papaparse';
import { createPidCalculator } from '../../../../src/features/pids/calculate-pids';
import { readCsvFixture } from '../../../support/csv-fixtures';
import { createPidDefinition } from '../../../support/pid-factory';
import { getSkipReasons, importText } from './import-helpers';

const COMMUNITY_LIST = readCsvFixture('pids-community.csv');
const DEFAULT_CELLS = {
  Unit: 'kPa',
  Equation: 'x',
  Format: '%01.1f',
  Address: '0x2001',
  Length: 2,
  Signed: 'FALSE',
  ProgMin: 0,
  ProgMax: 100,
  WarnMin: -1,
  WarnMax: 101,
  Enabled: 'TRUE',
  Tabs: 'Air',
  'Assign To': ''
};

function importRows(rows, options = {}) {
  const text = Papa.unparse(
    rows.map((row, index) => ({
      Name: `Row ${index + 2}`,
      ...DEFAULT_CELLS,
      ...row
    }))
  );

  return importText(text, options);
}

const createCalculatedRow = (equation, alias = '') => ({
  Address: '0xffff',
  Equation: equation,
  'Assign To': alias
});

describe('a sample list', () => {
  const plan = importText(COMMUNITY_LIST);

  it('calculates Boost from renamed variables', () => {
    const values = Float64Array.of(NaN, 250, 100, 0);
    createPidCalculator(plan.definitions)(values);

    expect(values[0]).toBe(1.5);
  });

  it('converts every column', () => {
    expect(plan.definitions[3]).toEqual(
      createPidDefinition({
        name: 'Gate',
        variable: 'gat',
        identifierHex: '39A2',
        scale: -0.01,
        offset: 100,
        unit: '%',
        decimalPlaces: 1,
        rangeMax: 100,
        warnMin: -1000,
        warnMax: 1000,
        tabField: 'Air',
        enabled: false
      })
    );
  });

  it('names the built-in that a skipped row needs', () => {
    expect(getSkipReasons(plan)).toEqual([
      expect.stringContaining('“hp”, a built-in')
    ]);
  });

  it('adds nothing a second time', () => {
    const listedPids = plan.definitions;

    expect(importText(COMMUNITY_LIST, { listedPids }).definitions).toEqual([]);
  });

  it('reads the transmission as little-endian', () => {
    const { definitions } = importText(COMMUNITY_LIST, {
      controller: 'transmission'
    });

    expect(definitions[1]).toMatchObject({
      controller: 'transmission',
      byteOrder: 'little'
    });
  });
});

describe('one row', () => {
  it.each([
    [{ Address: '0xd00098cc', Length: 4 }, { valueType: 'float32' }],
    [{ Address: 'f40c' }, { mode: '22', identifierHex: 'F40C' }],
    [createCalculatedRow('5'), { mode: 'calculated', expression: '5' }],
    [{ Address: '0xFFFFFFFF', Equation: '5' }, { mode: 'calculated' }],
    [{ Equation: '([X] – 8) / 4' }, { scale: 0.25, offset: -2 }],
    [{ Equation: '100 / [x]' }, { expression: '100 / x', scale: 1 }],
    [{ Equation: 'x ** 2' }, { expression: 'x ^ 2' }],
    [{ Tabs: '' }, { tabField: 'Other' }],
    [{ Tabs: 'A|Basic|1.WG' }, { tabField: 'A|NUMBER|1;WG' }],
    [{ Format: '%d' }, { decimalPlaces: null }],
    [{ 'Assign To': 'MAP' }, { variable: 'map' }]
  ])('converts %j to %j', (row, expected) => {
    expect(importRows([row]).definitions).toMatchObject([expected]);
  });

  it.each([
    [
      { Name: 'ignition_angle_knock_correction_cylinder[3]' },
      { name: 'ignition_angle_knock_co…inder[3]' }
    ],
    [{ Unit: 'Â°C' }, { unit: '°C' }],
    [{ ProgMax: 0 }, { rangeMin: 0, rangeMax: 1 }],
    [{ WarnMin: 200 }, { warnMin: null, warnMax: null }],
    [{ Name: 'Pedal Pos', 'Assign To': 'pedal' }, { variable: 'pp' }]
  ])('adjusts %j to %j and says so', (row, expected) => {
    expect(importRows([row])).toMatchObject({
      definitions: [expected],
      adjustments: [{ lineNumber: 2 }]
    });
  });

  it.each([
    [{ Address: 'prs_im' }, 'symbol name'],
    [{ Address: '0x123' }, 'identifier length'],
    [{ Equation: '' }, 'blank'],
    [{ Equation: 'x / 0' }, 'divides by zero'],
    [{ Equation: 'sin(x)' }, '“sin” is not supported'],
    [{ Signed: 'maybe' }, 'true or false'],
    [createCalculatedRow('x'), '“x”, which no row defines'],
    [createCalculatedRow('speed_zero_sixty'), 'built-in'],
    [createCalculatedRow('a + 1', 'a'), 'cycle']
  ])('skips %j', (row, reason) => {
    expect(getSkipReasons(importRows([row]))).toEqual([
      expect.stringContaining(reason)
    ]);
  });
});

describe('several rows', () => {
  const SOURCE_ROW = { Name: 'Source', 'Assign To': 'm' };
  const getExpressions = plan => plan.definitions.map(pid => pid.expression);

  it('rewrites an expression when its variable is in use', () => {
    const plan = importRows([SOURCE_ROW, createCalculatedRow('m * 2')], {
      listedPids: [createPidDefinition({ variable: 'm' })]
    });

    expect(getExpressions(plan)).toEqual([null, 'sou * 2']);
  });

  it('renames x in a calculated row and not in a row that is read', () => {
    const plan = importRows(
      [
        { ...SOURCE_ROW, 'Assign To': 'x' },
        createCalculatedRow('x * x'),
        { Equation: 'x * x' }
      ],
      { listedPids: [createPidDefinition({ variable: 'x' })] }
    );

    expect(getExpressions(plan)).toEqual([null, 'sou * sou', 'x * x']);
  });

  it('uses an equal PID of the list in place of a duplicate row', () => {
    const [source] = importRows([SOURCE_ROW]).definitions;
    const plan = importRows([SOURCE_ROW, createCalculatedRow('m * 2')], {
      listedPids: [{ ...source, variable: 'q' }]
    });

    expect(getExpressions(plan)).toEqual(['q * 2']);
  });

  it('does not use a duplicate that has another scale', () => {
    const [source] = importRows([SOURCE_ROW]).definitions;
    const plan = importRows([SOURCE_ROW, createCalculatedRow('m * 2')], {
      listedPids: [{ ...source, scale: 0.145 }]
    });

    expect(plan.definitions).toEqual([]);
  });

  it('keeps the first of two equal rows for its dependents', () => {
    const plan = importRows([SOURCE_ROW, SOURCE_ROW, createCalculatedRow('m')]);

    expect(getSkipReasons(plan)).toEqual(['Duplicate of line 2.']);
  });

  it('does not guess between duplicate rows with different equations', () => {
    const plan = importRows([
      SOURCE_ROW,
      { ...SOURCE_ROW, Equation: 'x / 10' },
      createCalculatedRow('m')
    ]);

    expect(getSkipReasons(plan)).toEqual([
      'Duplicate of line 2, with another unit or formula.',
      'Needs “m”, which lines 2 and 3 both define.'
    ]);
  });

  it('does not guess between two rows with one variable', () => {
    const rows = [SOURCE_ROW, { 'Assign To': 'm' }, createCalculatedRow('m')];

    expect(getSkipReasons(importRows(rows))).toEqual([
      'Needs “m”, which lines 2 and 3 both define.'
    ]);
  });

  it('takes the enabled one of two rows with one variable', () => {
    const plan = importRows([
      { 'Assign To': 'm', Enabled: 'FALSE' },
      SOURCE_ROW,
      createCalculatedRow('m')
    ]);

    expect(getExpressions(plan)).toEqual([null, null, 'sou']);
  });

  it('skips whatever is calculated from a skipped row', () => {
    const plan = importRows([
      createCalculatedRow('b'),
      createCalculatedRow('a', 'b'),
      createCalculatedRow('hp', 'a')
    ]);

    expect(getSkipReasons(plan)).toEqual([
      'Needs Row 3 (line 3), which is skipped.',
      'Needs Row 4 (line 4), which is skipped.',
      expect.stringContaining('built-in')
    ]);
  });

  it('disables the mode 3E rows past the limit', () => {
    const plan = importRows(Array(102).fill({ Address: '0xd0012400' }));

    expect(plan.definitions.map(pid => pid.enabled)).toEqual([
      ...Array(100).fill(true),
      false,
      false
    ]);
  });

  it('refuses more than 500', () => {
    expect(() => importRows(Array(501).fill({}))).toThrow('at most 500 PIDs');
  });
});
