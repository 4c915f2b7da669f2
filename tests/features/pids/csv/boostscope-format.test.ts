import * as fc from 'fast-check';
import { formatPidCsv } from '../../../../src/features/pids/csv/export-pids';
import { DEFAULT_PID_FIELDS } from '../../../../src/features/pids/pid-fields';
import { pidSchema } from '../../../../src/features/pids/pid.schema';
import { readCsvFixture } from '../../../support/csv-fixtures';
import {
  createPidDefinition,
  createPidDefinitions
} from '../../../support/pid-factory';
import { getSkipReasons, importText } from './import-helpers';

const CLEAN_LIST = readCsvFixture('pids-clean.csv');
const MANIFOLD = createPidDefinition({ name: 'Manifold', variable: 'm' });
const BOOST = createPidDefinition({
  name: 'Boost',
  variable: 'b',
  mode: 'calculated',
  expression: '-100 + m'
});

const importPids = (pids, listedPids = []) =>
  importText(formatPidCsv(pids), { listedPids });

describe('import', () => {
  it('applies the default byte order and value type', () => {
    expect(importText(CLEAN_LIST).definitions).toMatchObject([
      { identifierHex: 'F40C', scale: 0.25, byteOrder: 'big' },
      { variable: 'iat', byteLength: 1, offset: -48, unit: '°C' },
      { signed: true, rangeMin: 0, rangeMax: -5 },
      { mode: '3E', byteOrder: 'little', valueType: 'float32' },
      { controller: 'transmission', byteOrder: 'little' }
    ]);
  });

  it('reads a list as a spreadsheet saved it', () => {
    expect(importText(readCsvFixture('pids-spreadsheet-saved.csv'))).toEqual(
      importText(CLEAN_LIST)
    );
  });

  it('skips each invalid row with its own reason', () => {
    const plan = importText(readCsvFixture('pids-invalid-rows.csv'));

    expect(
      plan.skippedRows.map(row => `${row.lineNumber}: ${row.reason}`)
    ).toEqual([
      expect.stringMatching(/^3: Wrong identifier length/),
      '4: Variable “r” is already used by Engine Speed.',
      '5: The length must be 1 to 4 bytes.',
      expect.stringMatching(/^6: A spreadsheet has turned/),
      expect.stringMatching(/^7: Mode 3E is not available on the transmission/)
    ]);
  });

  it('adds a row with an unknown style and reports it', () => {
    const plan = importText(readCsvFixture('pids-invalid-rows.csv'));

    expect(plan.definitions[1].tabField).toBe('Default|DIAL');
    expect(plan.adjustments).toMatchObject([{ lineNumber: 8 }]);
  });

  it('adds nothing a second time', () => {
    const listedPids = importText(CLEAN_LIST).definitions;

    expect(importText(CLEAN_LIST, { listedPids }).definitions).toEqual([]);
  });

  it('lets an expression use a PID that is already in the list', () => {
    expect(importPids([BOOST], [MANIFOLD]).definitions).toEqual([BOOST]);
  });

  it('never binds an expression to an unrelated PID with the same variable', () => {
    const misfires = { ...MANIFOLD, name: 'Misfires' };

    expect(getSkipReasons(importPids([MANIFOLD, BOOST], [misfires]))).toEqual([
      'Variable “m” is already used by Misfires.',
      'Needs Manifold (line 2), which is skipped.'
    ]);
  });

  it('removes priority past the limit', () => {
    const pids = createPidDefinitions(9, { isPriority: true });

    expect(importPids(pids).definitions.map(pid => pid.isPriority)).toEqual([
      ...Array(8).fill(true),
      false
    ]);
  });

  it('refuses a file that would take the list past 500 PIDs', () => {
    const pids = createPidDefinitions(500);

    expect(() => importPids(pids, [MANIFOLD])).toThrow('at most 500 PIDs');
  });
});

describe('export', () => {
  it('keeps text that starts like a formula as text', () => {
    const csv = formatPidCsv([{ ...BOOST, name: '=1+1', rangeMin: -1 }]);

    expect(csv).toMatch(/\n'=1\+1,b,.*,-1,8000,.*,'-100 \+ m,/);
  });

  it.each(['20E5', '0100'])('protects %s from a spreadsheet', identifierHex => {
    expect(formatPidCsv([{ ...MANIFOLD, identifierHex }])).toContain(
      `,0x${identifierHex},`
    );
  });

  it('is restored by an import in every field', () => {
    const text = fc.string({
      unit: fc.constantFrom(...`a=+-@'",;\t\n 1.°Â😀\ufeff`, '1,000'),
      maxLength: 6
    });
    const number = fc
      .double({ noNaN: true, noDefaultInfinity: true })
      .map(String);
    const optionalNumber = fc.oneof(fc.constant(''), number);
    const fields = fc.record({
      name: text,
      unit: text,
      tabField: text,
      mode: fc.constantFrom('22', '3E', 'calculated'),
      controller: fc.constantFrom('engine', 'transmission'),
      identifierHex: fc.constantFrom('20E5', '000100', 'D0012400'),
      byteLength: fc.constantFrom('1', '2', '3', '4'),
      signed: fc.boolean(),
      byteOrder: fc.constantFrom('auto', 'big', 'little'),
      valueType: fc.constantFrom('auto', 'integer', 'float32'),
      scale: number,
      offset: number,
      expression: fc.constantFrom('', '-m', 'min(1,2) + M', '0,5 * m'),
      isUnitFixed: fc.boolean(),
      decimalPlaces: fc.constantFrom('', '0', '6'),
      rangeMin: number,
      rangeMax: number,
      warnMin: optionalNumber,
      warnMax: optionalNumber,
      enabled: fc.boolean(),
      isPriority: fc.boolean()
    });
    const definition = fields
      .map(
        values =>
          pidSchema.safeParse({
            ...DEFAULT_PID_FIELDS,
            ...values,
            variable: 'a'
          }).data
      )
      .filter(Boolean);

    fc.assert(
      fc.property(definition, pid => {
        const pids = [pid, MANIFOLD, { ...pid, variable: 'b' }];

        expect(importPids(pids).definitions).toEqual(pids);
      }),
      { seed: 1, numRuns: 300 }
    );
  });
});
