import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native-css/components';
import { FormTextField } from '../../../../components/ui/form-text-field';
import { Icon } from '../../../../components/ui/icon';
import { Pressable } from '../../../../components/ui/pressable';
import { Text } from '../../../../components/ui/text';
import type { SectionProps } from '../../hooks/use-pid-form';
import { normalizeFields } from '../../normalize-fields';
import { getByteOrder, getValueType, type PidFields } from '../../pid-fields';
import { supportsPriority } from '../../pid-list-rules';
import { PRIORITY_EXPLANATION } from '../../priority-text';
import { ExpressionField } from './expression-field';
import {
  FormChoiceField,
  FormNumberField,
  FormSwitchField
} from './form-controls';

const BYTE_ORDER_LABELS = { big: 'Big-endian', little: 'Little-endian' };
const VALUE_TYPE_LABELS = { integer: 'Integer', float32: 'Float' };

function createOptions(
  labels: Record<string, string>
): { value: string; label: string }[] {
  return Object.entries({ auto: 'Auto', ...labels }).map(([value, label]) => ({
    value,
    label
  }));
}

function summarizeFields(fields: PidFields): string {
  const isRead = fields.mode !== 'calculated';
  const summary = [
    isRead && BYTE_ORDER_LABELS[getByteOrder(fields)],
    isRead && VALUE_TYPE_LABELS[getValueType(fields)],
    fields.warnMin || fields.warnMax ? 'Warning limits' : 'No warning limits',
    normalizeFields(fields).isPriority && 'Priority'
  ];

  return summary.filter(Boolean).join(' · ');
}

export function AdvancedSection(props: SectionProps): ReactElement {
  const { control, fields } = props;
  const { errors } = useFormState({ control });
  const [isOpen, setIsOpen] = useState(false);
  const hasError = Boolean(
    errors.warnMin ??
    errors.warnMax ??
    errors.decimalPlaces ??
    errors.valueType ??
    errors.isPriority ??
    (fields.mode !== 'calculated' && errors.expression)
  );

  // An error expands the section, which stays open once the error is fixed.
  if (hasError && !isOpen) {
    setIsOpen(true);
  }

  return (
    <View className="gap-4 border-t border-border">
      <Pressable
        aria-label="Advanced"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="min-h-14 flex-row items-center gap-3 pt-3"
      >
        <View className="flex-1">
          <Text weight="medium">Advanced</Text>
          <Text variant="label" tone="mutedForeground">
            {summarizeFields(fields)}
          </Text>
        </View>
        <Icon
          icon={isOpen ? ChevronUpIcon : ChevronDownIcon}
          tone="mutedForeground"
        />
      </Pressable>
      {isOpen && <DisplayFields {...props} />}
      {isOpen && fields.mode !== 'calculated' && <DecodingFields {...props} />}
    </View>
  );
}

function DisplayFields({ control }: SectionProps): ReactElement {
  return (
    <>
      <View className="flex-row gap-3">
        <FormNumberField
          control={control}
          name="warnMin"
          label="Warn below"
          placeholder="None"
        />
        <FormNumberField
          control={control}
          name="warnMax"
          label="Warn above"
          placeholder="None"
        />
      </View>
      <FormTextField
        control={control}
        name="decimalPlaces"
        label="Decimals"
        placeholder="Auto"
        keyboardType="number-pad"
      />
      <FormSwitchField
        control={control}
        name="isUnitFixed"
        label="Keep this unit"
        hint="The metric or imperial setting does not convert it"
      />
    </>
  );
}

function DecodingFields(props: SectionProps): ReactElement {
  const { control, fields } = props;

  return (
    <>
      <FormChoiceField
        control={control}
        name="byteOrder"
        label="Byte order"
        hint="Auto is big-endian for engine mode 22, and little-endian for mode 3E and the transmission."
        options={createOptions(BYTE_ORDER_LABELS)}
      />
      <FormChoiceField
        control={control}
        name="valueType"
        label="Value type"
        hint="Auto is a float for an unsigned 4-byte mode 3E value, and an integer otherwise."
        options={createOptions(VALUE_TYPE_LABELS)}
      />
      <ExpressionField {...props} />
      {supportsPriority(normalizeFields(fields)) && (
        <FormSwitchField
          control={control}
          name="isPriority"
          label="Priority"
          hint={PRIORITY_EXPLANATION}
        />
      )}
    </>
  );
}
