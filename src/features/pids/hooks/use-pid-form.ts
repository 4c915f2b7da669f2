import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import {
  useForm,
  useWatch,
  type Control,
  type UseFormReturn
} from 'react-hook-form';
import type { PidFields } from '../pid-fields';
import { pidSchema } from '../pid.schema';
import type { PidDefinition } from '../pid.types';

export type PidForm = UseFormReturn<PidFields, unknown, PidDefinition>;
export type PidControl = Control<PidFields, unknown, PidDefinition>;

/** What every section of the editor receives. */
export interface SectionProps {
  control: PidControl;
  fields: PidFields;
}

/** These are never blurred, and are made invalid by a change of another field. */
const CHOICE_FIELD_NAMES = ['controller', 'byteLength', 'valueType'] as const;

export function usePidForm(initialFields: PidFields): {
  form: PidForm;
  fields: PidFields;
} {
  const form = useForm({
    defaultValues: initialFields,
    resolver: zodResolver(pidSchema),
    mode: 'onTouched'
  });
  // Every field has a default value, so none is undefined.
  const fields = useWatch({ control: form.control }) as PidFields;
  const { getFieldState, trigger } = form;

  // Rules span fields, but react-hook-form only revalidates the edited one.
  useEffect(() => {
    const invalidNames = (Object.keys(fields) as (keyof PidFields)[]).filter(
      name => getFieldState(name).invalid
    );

    void trigger([...CHOICE_FIELD_NAMES, ...invalidNames]);
  }, [fields, getFieldState, trigger]);

  return { form, fields };
}
