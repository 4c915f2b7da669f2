import DiffIcon from 'lucide-react-native/icons/diff';
import type { ReactElement } from 'react';
import { useController, type FieldPathByValue } from 'react-hook-form';
import { View } from 'react-native-css/components';
import { Field, type FieldProps } from '../../../../components/ui/field';
import { FormTextField } from '../../../../components/ui/form-text-field';
import { IconButton } from '../../../../components/ui/icon-button';
import { SegmentedControl } from '../../../../components/ui/segmented-control';
import { Switch } from '../../../../components/ui/switch';
import { Text } from '../../../../components/ui/text';
import type { PidControl } from '../../hooks/use-pid-form';
import type { PidFields } from '../../pid-fields';

interface FormControlProps<Value> extends Omit<FieldProps, 'errorMessage'> {
  control: PidControl;
  name: FieldPathByValue<PidFields, Value>;
}

/** Has a sign button, because the decimal keypads have no minus key. */
export function FormNumberField(
  props: FormControlProps<string> & { placeholder?: string }
): ReactElement {
  const { field } = useController({ control: props.control, name: props.name });

  function toggleSign(): void {
    field.onChange(
      field.value.startsWith('-') ? field.value.slice(1) : `-${field.value}`
    );
  }

  return (
    <FormTextField
      keyboardType="decimal-pad"
      className="flex-1"
      trailing={
        <IconButton
          label={`Change sign of ${props.label}`}
          icon={DiffIcon}
          tone="mutedForeground"
          className="-mr-3 -ml-2 h-11 w-11"
          onPress={toggleSign}
        />
      }
      {...props}
    />
  );
}

export function FormChoiceField({
  control,
  name,
  options,
  ...fieldProps
}: FormControlProps<string> & {
  options: readonly { value: string; label: string }[];
}): ReactElement {
  const { field, fieldState } = useController({ control, name });

  return (
    <Field {...fieldProps} errorMessage={fieldState.error?.message}>
      <SegmentedControl
        label={fieldProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

export function FormSwitchField({
  control,
  name,
  label,
  hint
}: FormControlProps<boolean>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const errorMessage = fieldState.error?.message;

  return (
    <View className="flex-row items-center gap-4">
      <View className="flex-1">
        <Text weight="medium">{label}</Text>
        <Text
          variant="label"
          tone={errorMessage ? 'danger' : 'mutedForeground'}
          role={errorMessage ? 'alert' : undefined}
        >
          {errorMessage ?? hint}
        </Text>
      </View>
      <Switch label={label} isOn={field.value} onChange={field.onChange} />
    </View>
  );
}
