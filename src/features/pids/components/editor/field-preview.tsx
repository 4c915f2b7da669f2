import type { ReactElement } from 'react';
import type { Channel } from '../../../../lib/channel';
import { parseDecimal } from '../../../../lib/decimal';
import type { GaugeStyle } from '../../../../lib/gauge-style';
import { GaugePreview } from '../../../gauges/components/gauge-preview';
import { usePreference } from '../../../preferences/preferences.context';
import { DEFAULT_PID_FIELDS, type PidFields } from '../../pid-fields';
import { pidSchema } from '../../pid.schema';

const EXAMPLE_FIELDS: PidFields = {
  ...DEFAULT_PID_FIELDS,
  name: 'New PID',
  variable: 'a',
  identifierHex: '0000'
};

/** A field that is invalid while it is being typed falls back to the example. */
function createPreviewChannel(fields: PidFields): Channel {
  const { unit, isUnitFixed, rangeMin, rangeMax, decimalPlaces } = fields;
  const channel =
    pidSchema.safeParse({
      ...EXAMPLE_FIELDS,
      rangeMin,
      rangeMax,
      decimalPlaces
    }).data ?? pidSchema.parse(EXAMPLE_FIELDS);

  return {
    ...channel,
    name: fields.name.trim() || channel.name,
    unit,
    isUnitFixed,
    warnMin: parseDecimal(fields.warnMin),
    warnMax: parseDecimal(fields.warnMax)
  };
}

interface FieldPreviewProps {
  fields: PidFields;
  /** Null is the default gauge style. */
  style: GaugeStyle | null;
}

/** Draws the gauge that `fields` describe so far. */
export function FieldPreview({
  fields,
  style
}: FieldPreviewProps): ReactElement {
  const defaultStyle = usePreference('defaultStyle');

  return (
    <GaugePreview
      channel={createPreviewChannel(fields)}
      style={style ?? defaultStyle}
    />
  );
}
