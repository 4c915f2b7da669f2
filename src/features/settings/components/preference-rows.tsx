import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { SegmentedControl } from '../../../components/ui/segmented-control';
import { SwitchRow } from '../../../components/ui/switch-row';
import { Text } from '../../../components/ui/text';
import { useErrorReporter } from '../../../components/ui/use-error-reporter';
import {
  usePreference,
  usePreferencesStore
} from '../../preferences/preferences.context';
import type { Preferences } from '../../preferences/preferences.schema';

function useEditablePreference<Key extends keyof Preferences>(
  key: Key
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const preferences = usePreferencesStore();
  const reportError = useErrorReporter();

  function saveValue(value: Preferences[Key]): void {
    preferences
      .update({ [key]: value })
      .catch(error => reportError('The setting was not saved', error));
  }

  return [usePreference(key), saveValue];
}

interface PreferenceSwitchRowProps {
  preferenceKey: 'keepAwake' | 'autoConnect';
  title: string;
  subtitle: string;
}

export function PreferenceSwitchRow({
  preferenceKey,
  title,
  subtitle
}: PreferenceSwitchRowProps): ReactElement {
  const [isOn, saveValue] = useEditablePreference(preferenceKey);

  return (
    <SwitchRow
      title={title}
      subtitle={subtitle}
      isOn={isOn}
      onChange={saveValue}
    />
  );
}

interface PreferenceChoiceRowProps<
  Key extends 'units' | 'theme' | 'defaultStyle'
> {
  preferenceKey: Key;
  title: string;
  subtitle?: string;
  labels: Record<Preferences[Key], string>;
}

export function PreferenceChoiceRow<
  Key extends 'units' | 'theme' | 'defaultStyle'
>({
  preferenceKey,
  title,
  subtitle,
  labels
}: PreferenceChoiceRowProps<Key>): ReactElement {
  const [value, saveValue] = useEditablePreference(preferenceKey);
  const options = (Object.keys(labels) as Preferences[Key][]).map(option => ({
    value: option,
    label: labels[option]
  }));

  return (
    <View className="gap-2 border-b border-border py-3">
      <View>
        <Text weight="medium">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="label" tone="mutedForeground">
            {subtitle}
          </Text>
        )}
      </View>
      <SegmentedControl
        label={title}
        options={options}
        value={value}
        onChange={saveValue}
      />
    </View>
  );
}
