import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { ListRow } from '../../../components/ui/list-row';
import { SegmentedControl } from '../../../components/ui/segmented-control';
import { Switch } from '../../../components/ui/switch';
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

interface SwitchRowProps {
  preferenceKey: 'keepAwake' | 'autoConnect';
  title: string;
  subtitle: string;
}

export function SwitchRow({
  preferenceKey,
  title,
  subtitle
}: SwitchRowProps): ReactElement {
  const [isOn, saveValue] = useEditablePreference(preferenceKey);

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={<Switch label={title} isOn={isOn} onChange={saveValue} />}
    />
  );
}

interface ChoiceRowProps<Key extends 'units' | 'theme' | 'defaultStyle'> {
  preferenceKey: Key;
  title: string;
  subtitle?: string;
  labels: Record<Preferences[Key], string>;
}

export function ChoiceRow<Key extends 'units' | 'theme' | 'defaultStyle'>({
  preferenceKey,
  title,
  subtitle,
  labels
}: ChoiceRowProps<Key>): ReactElement {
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
