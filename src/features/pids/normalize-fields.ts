import { replaceDecimalCommas } from './expression/decimal-commas';
import { DEFAULT_PID_FIELDS, type PidFields } from './pid-fields';
import { supportsPriority } from './pid-list-rules';

/** Cleans up typed text, and resets the fields that the PID does not use. */
export function normalizeFields(typedFields: PidFields): PidFields {
  const fields = {
    ...typedFields,
    name: joinLines(typedFields.name),
    variable: typedFields.variable.trim().toLowerCase(),
    identifierHex: normalizeHex(typedFields.identifierHex),
    expression: normalizeExpression(typedFields.expression),
    unit: joinLines(typedFields.unit),
    tabField: joinLines(typedFields.tabField)
  };
  const isCalculated = fields.mode === 'calculated';
  const { identifierHex, byteLength, signed, byteOrder, valueType } =
    isCalculated ? DEFAULT_PID_FIELDS : fields;
  const { scale, offset } =
    isCalculated || fields.expression !== '' ? DEFAULT_PID_FIELDS : fields;

  return {
    ...fields,
    identifierHex,
    byteLength,
    signed,
    byteOrder,
    valueType,
    scale,
    offset,
    isPriority: fields.isPriority && supportsPriority(fields)
  };
}

/** "0xf4 0c" gives "F40C". */
export function normalizeHex(text: string): string {
  return text.replace(/\s/g, '').replace(/^0x/i, '').toUpperCase();
}

/** Phone keyboards and word processors substitute typographic operators. */
export function normalizeExpression(text: string): string {
  return replaceDecimalCommas(joinLines(text))
    .toLowerCase()
    .replace(/[−–]/g, '-')
    .replace(/×/g, '*')
    .replace(/÷/g, '/');
}

function joinLines(text: string): string {
  // SQLite drivers cut text at a NUL character.
  return text.replace(/[\0\t\r\n\u00a0]+/g, ' ').trim();
}
