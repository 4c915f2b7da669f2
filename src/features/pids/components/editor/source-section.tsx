import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native-css/components';
import { FormTextField } from '../../../../components/ui/form-text-field';
import { Section } from '../../../../components/ui/section';
import { Text } from '../../../../components/ui/text';
import type { SectionProps } from '../../hooks/use-pid-form';
import type { PidMode } from '../../pid.types';
import { ControllerPicker } from '../controller-picker';
import { ExpressionField } from './expression-field';
import {
  FormChoiceField,
  FormNumberField,
  FormSwitchField
} from './form-controls';

const MODE_OPTIONS = [
  { value: '22', label: '22' },
  { value: '3E', label: '3E' },
  { value: 'calculated', label: 'Calculated' }
];

const MODE_HINTS: Record<PidMode, string> = {
  22: 'Asks the controller for an identifier. Needs no patch.',
  '3E': 'Reads ECU memory. Needs the high-speed logging patch.',
  calculated: 'Worked out on the phone from other PIDs.'
};

const BYTE_LENGTH_OPTIONS = ['1', '2', '3', '4'].map(value => ({
  value,
  label: value
}));

export function SourceSection(props: SectionProps): ReactElement {
  const { mode } = props.fields;

  return (
    <Section title="Source" className="gap-4 pt-2">
      <FormChoiceField
        control={props.control}
        name="mode"
        label="Mode"
        hint={MODE_HINTS[mode]}
        options={MODE_OPTIONS}
      />
      {mode === 'calculated' ? (
        <ExpressionField {...props} />
      ) : (
        <>
          <RequestFields {...props} />
          <FormulaFields {...props} />
        </>
      )}
    </Section>
  );
}

function RequestFields({ control, fields }: SectionProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'controller' });

  return (
    <>
      <ControllerPicker
        value={field.value}
        onChange={field.onChange}
        errorMessage={fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="identifierHex"
        label="Identifier"
        hint={
          fields.mode === '3E'
            ? 'A 4-byte address in hex, such as D0012400. It fits one ECU software version only.'
            : '2, 3 or 4 bytes in hex, such as F40C'
        }
        autoCapitalize="characters"
      />
      <FormChoiceField
        control={control}
        name="byteLength"
        label="Length in bytes"
        options={BYTE_LENGTH_OPTIONS}
      />
      <FormSwitchField
        control={control}
        name="signed"
        label="Signed"
        hint="The raw value can be negative"
      />
    </>
  );
}

function FormulaFields({ control, fields }: SectionProps): ReactElement {
  const expression = fields.expression.trim();

  return (
    <View className="gap-1.5">
      {expression === '' && (
        <View className="flex-row gap-3">
          <FormNumberField control={control} name="scale" label="Scale" />
          <FormNumberField control={control} name="offset" label="Offset" />
        </View>
      )}
      <Text variant="label" tone="mutedForeground">
        {expression === ''
          ? 'Value = raw × scale + offset'
          : `Value = ${expression}, the expression under Advanced`}
      </Text>
    </View>
  );
}
