import type { ReactElement } from 'react';
import { Field, type FieldProps } from '../../../components/ui/field';
import { SegmentedControl } from '../../../components/ui/segmented-control';
import type { Controller } from '../../../protocol/controller';

const CONTROLLER_OPTIONS = [
  { value: 'engine', label: 'Engine' },
  { value: 'transmission', label: 'Transmission' }
] as const;

interface ControllerPickerProps extends Omit<FieldProps, 'label'> {
  value: Controller;
  onChange: (controller: Controller) => void;
}

export function ControllerPicker({
  value,
  onChange,
  ...fieldProps
}: ControllerPickerProps): ReactElement {
  return (
    <Field label="Controller" {...fieldProps}>
      <SegmentedControl
        label="Controller"
        options={CONTROLLER_OPTIONS}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
