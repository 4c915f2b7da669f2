import {
  convertToFields,
  DEFAULT_PID_FIELDS
} from '../../../src/features/pids/pid-fields';
import { pidSchema } from '../../../src/features/pids/pid.schema';
import { createPidDefinition } from '../../support/pid-factory';

const MODE_3E = { mode: '3E', identifierHex: 'D0012400' };

function parseFields(overrides) {
  return pidSchema.safeParse({
    ...DEFAULT_PID_FIELDS,
    name: 'Engine Speed',
    variable: 'r',
    identifierHex: 'F40C',
    ...overrides
  });
}

it.each([
  [{}, { byteOrder: 'big', valueType: 'integer' }],
  [{ controller: 'transmission' }, { byteOrder: 'little' }],
  [MODE_3E, { byteOrder: 'little', valueType: 'integer' }],
  [{ ...MODE_3E, byteLength: '4' }, { valueType: 'float32' }],
  [{ ...MODE_3E, byteLength: '4', signed: true }, { valueType: 'integer' }],
  [{ byteLength: '4' }, { valueType: 'integer' }],
  [{ ...MODE_3E, byteOrder: 'big' }, { byteOrder: 'big' }],
  [{ identifierHex: ' 0xf4 0c 00' }, { identifierHex: 'F40C00' }],
  [{ variable: 'IAT ' }, { variable: 'iat' }],
  [{ scale: '0,25' }, { scale: 0.25 }],
  [{ rangeMax: '-5' }, { rangeMin: 0, rangeMax: -5 }],
  [{ expression: 'x × 0,5 – 1' }, { expression: 'x * 0.5 - 1' }],
  [{ expression: 'min(1,2) * x' }, { expression: 'min(1,2) * x' }],
  [{ expression: 'x * x', scale: '' }, { scale: 1 }],
  [{ ...MODE_3E, isPriority: true }, { isPriority: false }],
  [
    { mode: 'calculated', expression: 'a', identifierHex: '?' },
    { identifierHex: '' }
  ]
])('reads %j as %j', (overrides, expected) => {
  expect(parseFields(overrides).data).toMatchObject(expected);
});

it.each([
  ['name', { name: ' ' }],
  ['name', { name: 'n'.repeat(33) }],
  ['variable', { variable: 'abcd' }],
  ['variable', { variable: 'k1' }],
  ['identifierHex', { identifierHex: 'F4C' }],
  ['identifierHex', { identifierHex: 'F4' }],
  ['identifierHex', { identifierHex: 'F40G' }],
  ['identifierHex', { mode: '3E' }],
  ['controller', { ...MODE_3E, controller: 'transmission' }],
  ['byteLength', { byteLength: '5' }],
  ['byteLength', { ...MODE_3E, byteLength: '3' }],
  ['valueType', { valueType: 'float32' }],
  ['scale', { scale: '0' }],
  ['scale', { scale: '1e999' }],
  ['offset', { offset: '' }],
  ['expression', { mode: 'calculated' }],
  ['expression', { expression: 'x +' }],
  ['rangeMin', { rangeMin: '-' }],
  ['rangeMax', { rangeMax: '0' }],
  ['warnMin', { warnMin: 'low' }],
  ['warnMax', { warnMin: '5', warnMax: '4' }],
  ['decimalPlaces', { decimalPlaces: '1.5' }],
  ['tabField', { tabField: 'Default|ROUND|-1' }]
])('reports only %s for %j', (field, overrides) => {
  const { issues } = parseFields(overrides).error;

  expect(issues.map(issue => issue.path[0])).toEqual([field]);
});

it('lets a default byte order follow a change of mode', () => {
  const fields = convertToFields(createPidDefinition());

  expect(pidSchema.parse({ ...fields, ...MODE_3E }).byteOrder).toBe('little');
});
