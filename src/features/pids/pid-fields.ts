import { parseDecimal } from '../../lib/decimal';
import type { Controller } from '../../protocol/controller';
import type { ByteOrder, PidDefinition, PidMode, ValueType } from './pid.types';

/** A PID as it is typed in the editor or read from a CSV row, unvalidated. */
export interface PidFields {
  name: string;
  variable: string;
  mode: PidMode;
  controller: Controller;
  identifierHex: string;
  byteLength: string;
  signed: boolean;
  byteOrder: ByteOrder | 'auto';
  valueType: ValueType | 'auto';
  scale: string;
  offset: string;
  expression: string;
  unit: string;
  isUnitFixed: boolean;
  decimalPlaces: string;
  rangeMin: string;
  rangeMax: string;
  warnMin: string;
  warnMax: string;
  tabField: string;
  enabled: boolean;
  isPriority: boolean;
}

/** Not a valid PID until it has a name, a variable and an identifier. */
export const DEFAULT_PID_DEFINITION: PidDefinition = {
  name: '',
  variable: '',
  mode: '22',
  controller: 'engine',
  identifierHex: '',
  byteLength: 2,
  signed: false,
  byteOrder: 'big',
  valueType: 'integer',
  scale: 1,
  offset: 0,
  expression: null,
  unit: '',
  isUnitFixed: false,
  decimalPlaces: null,
  rangeMin: 0,
  rangeMax: 100,
  warnMin: null,
  warnMax: null,
  tabField: '',
  enabled: true,
  isPriority: false
};

export const DEFAULT_PID_FIELDS = convertToFields(DEFAULT_PID_DEFINITION);

/** The order in which each controller sends its values. */
function getDefaultByteOrder({
  mode,
  controller
}: Pick<PidFields, 'mode' | 'controller'>): ByteOrder {
  return mode === '3E' || controller === 'transmission' ? 'little' : 'big';
}

/** Unsigned 4-byte values in the engine controller's RAM are usually floats. */
function getDefaultValueType({
  mode,
  byteLength,
  signed
}: Pick<PidDefinition, 'mode' | 'byteLength' | 'signed'>): ValueType {
  return mode === '3E' && byteLength === 4 && !signed ? 'float32' : 'integer';
}

export function getByteOrder(fields: PidFields): ByteOrder {
  return fields.byteOrder === 'auto'
    ? getDefaultByteOrder(fields)
    : fields.byteOrder;
}

export function getValueType(fields: PidFields): ValueType {
  const byteLength = Number(parseDecimal(fields.byteLength));

  return fields.valueType === 'auto'
    ? getDefaultValueType({ ...fields, byteLength })
    : fields.valueType;
}

/** A default byte order or value type becomes "auto", and follows later edits. */
export function convertToFields(pid: PidDefinition): PidFields {
  return {
    name: pid.name,
    variable: pid.variable,
    mode: pid.mode,
    controller: pid.controller,
    identifierHex: pid.identifierHex,
    byteLength: String(pid.byteLength),
    signed: pid.signed,
    byteOrder:
      pid.byteOrder === getDefaultByteOrder(pid) ? 'auto' : pid.byteOrder,
    valueType:
      pid.valueType === getDefaultValueType(pid) ? 'auto' : pid.valueType,
    scale: String(pid.scale),
    offset: String(pid.offset),
    expression: pid.expression ?? '',
    unit: pid.unit,
    isUnitFixed: pid.isUnitFixed,
    decimalPlaces: String(pid.decimalPlaces ?? ''),
    rangeMin: String(pid.rangeMin),
    rangeMax: String(pid.rangeMax),
    warnMin: String(pid.warnMin ?? ''),
    warnMax: String(pid.warnMax ?? ''),
    tabField: pid.tabField,
    enabled: pid.enabled,
    isPriority: pid.isPriority
  };
}
