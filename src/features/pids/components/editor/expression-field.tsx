import type { ReactElement } from 'react';
import { FormTextField } from '../../../../components/ui/form-text-field';
import type { SectionProps } from '../../hooks/use-pid-form';
import { getInputVariables } from '../../pid-dependencies';
import { usePids } from '../../pid-list.context';
import type { Pid } from '../../pid.types';

const CALCULATED_HINT =
  'Use the variables of other PIDs with + - * / ^ and brackets.';
const READ_HINT = 'Replaces scale and offset. x is the raw value.';

/** An expression gets each input in its PID's own unit, so the hint names it. */
function describeInput({ variable, name, unit }: Pid): string {
  return `${variable} is ${name}${unit && ` in ${unit}`}`;
}

export function ExpressionField({
  control,
  fields
}: SectionProps): ReactElement {
  const isCalculated = fields.mode === 'calculated';
  const inputVariables = getInputVariables(fields);
  const inputs = usePids().filter(pid => inputVariables.includes(pid.variable));

  return (
    <FormTextField
      control={control}
      name="expression"
      label="Expression"
      placeholder={isCalculated ? '(m - a) * 0.01' : 'None'}
      hint={[
        isCalculated ? CALCULATED_HINT : READ_HINT,
        ...inputs.map(describeInput)
      ].join('\n')}
      autoCapitalize="none"
    />
  );
}
