import { z } from 'zod';
import { parseDecimal } from '../../lib/decimal';
import { getErrorMessage } from '../../lib/errors';
import { parseExpression } from './expression/parse-expression';
import { normalizeFields } from './normalize-fields';
import { getByteOrder, getValueType, type PidFields } from './pid-fields';
import {
  MAX_DECIMAL_PLACES,
  MAX_NAME_LENGTH,
  MAX_VARIABLE_LENGTH
} from './pid-limits';
import type { PidDefinition } from './pid.types';
import { findTabFieldError } from './tab-field';

export const VARIABLE_PATTERN = new RegExp(`^[a-z]{1,${MAX_VARIABLE_LENGTH}}$`);

/** Returns the message of a broken rule, or a falsy value. */
type FieldRule = (fields: PidFields) => string | false | null;

const FIELD_RULES: Partial<Record<keyof PidFields, FieldRule>> = {
  name: ({ name }) =>
    (name === '' || name.length > MAX_NAME_LENGTH) &&
    `The name needs 1 to ${MAX_NAME_LENGTH} characters.`,
  variable: ({ variable }) =>
    !VARIABLE_PATTERN.test(variable) &&
    `The variable needs 1 to ${MAX_VARIABLE_LENGTH} letters, a to z.`,
  controller: ({ mode, controller }) =>
    mode === '3E' &&
    controller === 'transmission' &&
    'Mode 3E is not available on the transmission: it writes to controller memory, and the safe address there is not known. Use mode 22.',
  identifierHex: findIdentifierError,
  byteLength: findByteLengthError,
  valueType: ({ valueType, byteLength }) =>
    valueType === 'float32' &&
    parseDecimal(byteLength) !== 4 &&
    'A float needs a length of 4 bytes.',
  scale: ({ scale }) =>
    !parseDecimal(scale) && 'The scale must be a number other than 0.',
  offset: ({ offset }) => findNumberError(offset, 'The offset'),
  expression: findExpressionError,
  rangeMin: ({ rangeMin }) => findNumberError(rangeMin, 'The minimum'),
  rangeMax: ({ rangeMin, rangeMax }) =>
    findNumberError(rangeMax, 'The maximum') ||
    (parseDecimal(rangeMin) === parseDecimal(rangeMax) &&
      'The maximum must differ from the minimum.'),
  warnMin: ({ warnMin }) =>
    warnMin.trim() !== '' && findNumberError(warnMin, 'The lower warning'),
  warnMax: ({ warnMin, warnMax }) =>
    warnMax.trim() !== '' &&
    (findNumberError(warnMax, 'The upper warning') ||
      ((parseDecimal(warnMin) ?? NaN) > (parseDecimal(warnMax) ?? NaN) &&
        'The upper warning cannot be below the lower one.')),
  decimalPlaces: ({ decimalPlaces }) =>
    decimalPlaces.trim() !== '' &&
    !isIntegerInRange(decimalPlaces, 0, MAX_DECIMAL_PLACES) &&
    `Decimals must be a whole number from 0 to ${MAX_DECIMAL_PLACES}.`,
  tabField: ({ tabField }) => findTabFieldError(tabField)
};

/** The rules of one PID, for the editor and the importer alike. */
export const pidSchema = z
  .custom<PidFields>()
  .transform(normalizeFields)
  .superRefine((fields, context) => {
    for (const [field, findError] of Object.entries(FIELD_RULES)) {
      const message = findError(fields);

      if (message) {
        context.addIssue({ code: 'custom', path: [field], message });
      }
    }
  })
  .transform(convertToDefinition);

function findIdentifierError({
  mode,
  identifierHex
}: PidFields): string | false {
  if (mode === 'calculated') {
    return false;
  }

  if (/^\d+([.,]\d+)?E\+\d+$/.test(identifierHex)) {
    return `A spreadsheet has turned the identifier into the number ${identifierHex}. Type it again with 0x in front.`;
  }

  if (!/^[0-9A-F]*$/.test(identifierHex)) {
    return 'The identifier must be hex: 0 to 9 and A to F.';
  }

  const digitCount = identifierHex.length;

  return mode === '3E'
    ? digitCount !== 8 &&
        `Wrong identifier length: mode 3E needs a 4-byte address (8 hex digits), not ${digitCount}.`
    : ![4, 6, 8].includes(digitCount) &&
        `Wrong identifier length: mode 22 needs 2, 3 or 4 bytes (4, 6 or 8 hex digits), not ${digitCount}.`;
}

function findByteLengthError({ mode, byteLength }: PidFields): string | false {
  if (!isIntegerInRange(byteLength, 1, 4)) {
    return 'The length must be 1 to 4 bytes.';
  }

  return (
    mode === '3E' &&
    parseDecimal(byteLength) === 3 &&
    'A mode 3E value has 1, 2 or 4 bytes.'
  );
}

function findExpressionError({ mode, expression }: PidFields): string | false {
  if (expression === '') {
    return mode === 'calculated' && 'A calculated PID needs an expression.';
  }

  try {
    parseExpression(expression);

    return false;
  } catch (error) {
    return getErrorMessage(error);
  }
}

function findNumberError(text: string, subject: string): string | false {
  return parseDecimal(text) === null && `${subject} must be a number.`;
}

function isIntegerInRange(text: string, min: number, max: number): boolean {
  const value = parseDecimal(text) ?? NaN;

  return Number.isInteger(value) && value >= min && value <= max;
}

function convertToDefinition(fields: PidFields): PidDefinition {
  return {
    ...fields,
    byteLength: Number(parseNumber(fields.byteLength)),
    byteOrder: getByteOrder(fields),
    valueType: getValueType(fields),
    scale: Number(parseNumber(fields.scale)),
    offset: Number(parseNumber(fields.offset)),
    expression: fields.expression || null,
    decimalPlaces: parseNumber(fields.decimalPlaces),
    rangeMin: Number(parseNumber(fields.rangeMin)),
    rangeMax: Number(parseNumber(fields.rangeMax)),
    warnMin: parseNumber(fields.warnMin),
    warnMax: parseNumber(fields.warnMax)
  };
}

/** Turns -0 into 0, as storage and export do. */
function parseNumber(text: string): number | null {
  const value = parseDecimal(text);

  return value === 0 ? 0 : value;
}
