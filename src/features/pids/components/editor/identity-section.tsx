import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { FormTextField } from '../../../../components/ui/form-text-field';
import type { SectionProps } from '../../hooks/use-pid-form';
import { FormSwitchField } from './form-controls';

export function IdentitySection({ control }: SectionProps): ReactElement {
  return (
    <View className="gap-4">
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
      />
      <View className="flex-row gap-3">
        <FormTextField
          control={control}
          name="variable"
          label="Variable"
          hint="1 to 3 letters, for triggers and expressions"
          autoCapitalize="none"
          className="flex-1"
        />
        <FormTextField
          control={control}
          name="unit"
          label="Unit"
          hint="Such as rpm, kPa or °C"
          autoCapitalize="none"
          className="flex-1"
        />
      </View>
      <FormSwitchField
        control={control}
        name="enabled"
        label="Enabled"
        hint="Shown on the Dashboard and logged"
      />
    </View>
  );
}
