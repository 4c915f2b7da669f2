import type { ReactElement } from 'react';
import { Field, type FieldProps } from './field';
import { Input, type InputProps } from './input';
import { Text } from './text';

export interface TextFieldProps extends FieldProps, InputProps {
  /** Shown at the end of the input: "ms". */
  unit?: string;
}

export function TextField({
  label,
  hint,
  errorMessage,
  className,
  unit,
  ...props
}: TextFieldProps): ReactElement {
  return (
    <Field
      label={label}
      hint={hint}
      errorMessage={errorMessage}
      className={className}
    >
      <Input
        aria-label={label}
        isInvalid={Boolean(errorMessage)}
        trailing={
          unit !== undefined && <Text tone="mutedForeground">{unit}</Text>
        }
        {...props}
      />
    </Field>
  );
}
