import { CONTROLLERS } from '../../../protocol/controller';
import type { PidFields } from '../pid-fields';
import { BYTE_ORDERS, PID_MODES, VALUE_TYPES } from '../pid.types';
import type { ConvertedRow } from './import.types';
import type { PidColumn } from './pid-columns';
import type { RowReader } from './row-reader';

export function convertBoostscopeRow(
  row: RowReader<PidColumn<'boostscope'>>
): ConvertedRow {
  const mode = row.getChoice('mode', PID_MODES);
  const fields: PidFields = {
    name: row.getText('name'),
    variable: row.getText('variable'),
    mode,
    controller: row.getChoice(
      'controller',
      CONTROLLERS,
      mode === 'calculated' ? 'engine' : undefined
    ),
    identifierHex: row.getText('identifier'),
    byteLength: row.getNumberText('bytes'),
    signed: row.getBoolean('signed', false),
    byteOrder: row.getChoice('byteOrder', [...BYTE_ORDERS, 'auto'], 'auto'),
    valueType: row.getChoice('valueType', [...VALUE_TYPES, 'auto'], 'auto'),
    scale: row.getNumberText('scale'),
    offset: row.getNumberText('offset'),
    expression: row.getExpression('expression'),
    unit: row.getText('unit'),
    isUnitFixed: row.getBoolean('isUnitFixed', false),
    decimalPlaces: row.getNumberText('decimalPlaces'),
    rangeMin: row.getNumberText('min'),
    rangeMax: row.getNumberText('max'),
    warnMin: row.getNumberText('warnMin'),
    warnMax: row.getNumberText('warnMax'),
    tabField: row.getText('tab'),
    enabled: row.getBoolean('enabled', true),
    isPriority: row.getBoolean('isPriority', false)
  };
  const isScaled =
    Number(fields.scale || 1) !== 1 || Number(fields.offset) !== 0;

  return {
    fields,
    adjustments:
      fields.expression !== '' && isScaled
        ? ['Scale and offset are not used, because the row has an expression.']
        : []
  };
}
