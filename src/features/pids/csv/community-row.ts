import { parseDecimal } from '../../../lib/decimal';
import { getErrorMessage } from '../../../lib/errors';
import type { Controller } from '../../../protocol/controller';
import { findLinearForm, type LinearForm } from '../expression/linear-form';
import { parseExpression } from '../expression/parse-expression';
import { normalizeExpression, normalizeHex } from '../normalize-fields';
import { DEFAULT_PID_FIELDS, type PidFields } from '../pid-fields';
import { MAX_DECIMAL_PLACES, MAX_NAME_LENGTH } from '../pid-limits';
import type { PidMode } from '../pid.types';
import type { ConvertedRow } from './import.types';
import type { PidColumn } from './pid-columns';
import { RowError, type RowReader } from './row-reader';

const CALCULATED_ADDRESSES = ['FFFF', 'FFFFFFFF'];
const BLANK_TAB_NAME = 'Other';
/** Replaced once all rows are known, since variables must be unique. */
const PLACEHOLDER_VARIABLE = 'a';

/** Corrects a harmless fault of `fields` and returns the adjustment, or null. */
type Repair = (fields: PidFields) => string | null;

const REPAIRS: Repair[] = [
  shortenName,
  repairUnitEncoding,
  widenEmptyRange,
  removeEmptyWarningRange
];

/** Converts a row of a Simos Tools or VW_Flash list. */
export function convertCommunityRow(
  row: RowReader<PidColumn<'community'>>,
  controller: Controller
): ConvertedRow {
  const address = row.getText('Address');
  const mode = getMode(address);
  const fields: PidFields = {
    ...DEFAULT_PID_FIELDS,
    ...convertEquation(row.getExpression('Equation'), mode),
    name: row.getText('Name'),
    variable: PLACEHOLDER_VARIABLE,
    mode,
    controller,
    identifierHex: address,
    byteLength: row.getNumberText('Length'),
    signed: row.getBoolean('Signed', false),
    unit: row.getText('Unit'),
    decimalPlaces: convertFormat(row.getText('Format')),
    rangeMin: row.getNumberText('ProgMin'),
    rangeMax: row.getNumberText('ProgMax'),
    warnMin: row.getNumberText('WarnMin'),
    warnMax: row.getNumberText('WarnMax'),
    tabField: convertTabs(row.getText('Tabs')),
    enabled: row.getBoolean('Enabled', true)
  };

  return {
    fields,
    adjustments: REPAIRS.flatMap(repair => repair(fields) ?? [])
  };
}

function getMode(address: string): PidMode {
  const hex = normalizeHex(address);

  if (/^[a-z_]/i.test(address) && !/^([0-9A-F]{4}){1,2}$/.test(hex)) {
    throw new RowError(
      `“${address}” is a symbol name, not an address. Use a list made for your ECU’s software version.`
    );
  }

  if (CALCULATED_ADDRESSES.includes(hex)) {
    return 'calculated';
  }

  return hex.length > 6 ? '3E' : '22';
}

function convertEquation(equation: string, mode: PidMode): Partial<PidFields> {
  if (equation === '') {
    throw new RowError('The equation is blank.');
  }

  const expression = normalizeExpression(equation)
    .replace(/\[(\w+)\]/g, '$1')
    .replace(/\*\*/g, '^');
  const linearForm = mode === 'calculated' ? null : parseLinearForm(expression);

  if (linearForm && !Number.isFinite(linearForm.scale + linearForm.offset)) {
    throw new RowError('The equation divides by zero or overflows.');
  }

  return linearForm && linearForm.scale !== 0
    ? { scale: String(linearForm.scale), offset: String(linearForm.offset) }
    : { expression };
}

function parseLinearForm(expression: string): LinearForm | null {
  try {
    return findLinearForm(parseExpression(expression));
  } catch (error) {
    throw new RowError(getErrorMessage(error));
  }
}

/** "%01.2f" gives "2". An unknown format leaves the decimals to the range. */
function convertFormat(format: string): string {
  const precision = /%\d*[.,](\d+)f/i.exec(format)?.[1];

  return precision === undefined
    ? ''
    : String(Math.min(Number(precision), MAX_DECIMAL_PLACES));
}

function convertTabs(tabs: string): string {
  const placements = tabs
    .split('.')
    .map(placement => placement.trim().replace(/\|\s*basic\b/i, '|NUMBER'))
    .filter(placement => placement !== '');

  return placements.join(';') || BLANK_TAB_NAME;
}

function shortenName(fields: PidFields): string | null {
  if (fields.name.length <= MAX_NAME_LENGTH) {
    return null;
  }

  // The end is kept, because it tells "..._cyl[0]" from "..._cyl[1]".
  const characters = Array.from(fields.name);
  const ending = `…${characters.slice(-8).join('')}`;
  const beginning = fields.name
    .slice(0, MAX_NAME_LENGTH - ending.length)
    .replace(/[\ud800-\udbff]$/, '');
  fields.name = beginning + ending;

  return `The name is shortened to ${MAX_NAME_LENGTH} characters: “${fields.name}”.`;
}

/** Some shared lists were once opened as Windows-1252, and hold "Â°C". */
function repairUnitEncoding(fields: PidFields): string | null {
  const { unit } = fields;
  fields.unit = unit.replace(/Â(?=[°²³µ])/g, '');

  return fields.unit === unit
    ? null
    : `The unit “${unit}” is read as “${fields.unit}”.`;
}

function widenEmptyRange(fields: PidFields): string | null {
  const rangeMin = parseDecimal(fields.rangeMin);

  if (rangeMin === null || rangeMin !== parseDecimal(fields.rangeMax)) {
    return null;
  }

  fields.rangeMax = String(rangeMin + 1);

  return `The gauge range was empty, so it runs from ${fields.rangeMin} to ${fields.rangeMax}.`;
}

function removeEmptyWarningRange(fields: PidFields): string | null {
  const warnMin = parseDecimal(fields.warnMin);
  const warnMax = parseDecimal(fields.warnMax);

  if (warnMin === null || warnMax === null || warnMin <= warnMax) {
    return null;
  }

  fields.warnMin = '';
  fields.warnMax = '';

  return `The warning limits are not imported: below ${warnMin} or above ${warnMax} would always warn.`;
}
