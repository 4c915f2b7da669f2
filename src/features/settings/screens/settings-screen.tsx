import { useNavigation } from '@react-navigation/native';
import ZapIcon from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import appConfig from '../../../../app.json';
import { ListRow } from '../../../components/ui/list-row';
import { Screen } from '../../../components/ui/screen';
import { ScreenHeader } from '../../../components/ui/screen-header';
import { Section } from '../../../components/ui/section';
import { Text } from '../../../components/ui/text';
import { GAUGE_STYLE_LABELS } from '../../../lib/gauge-style';
import { usePreference } from '../../preferences/preferences.context';
import { AdapterSection } from '../components/adapter-section';
import { DataSection } from '../components/data-section';
import {
  PreferenceChoiceRow,
  PreferenceSwitchRow
} from '../components/preference-rows';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const equation = usePreference('equation');
  const intervalMs = usePreference('intervalMs');

  return (
    <Screen isScrollable header={<ScreenHeader title="Settings" />}>
      <AdapterSection />
      <Section title="Logging">
        <ListRow
          icon={ZapIcon}
          title="Logging Settings"
          subtitle={`${equation || 'No trigger'} · every ${intervalMs} ms`}
          onPress={() => navigation.navigate('LoggingSettings')}
        />
      </Section>
      <Section title="Display">
        <PreferenceChoiceRow
          preferenceKey="units"
          title="Units"
          subtitle="Logs, limits and triggers keep each PID’s own unit"
          labels={{ metric: 'Metric', imperial: 'Imperial' }}
        />
        <PreferenceChoiceRow
          preferenceKey="defaultStyle"
          title="Default gauge style"
          labels={GAUGE_STYLE_LABELS}
        />
        <PreferenceChoiceRow
          preferenceKey="theme"
          title="Theme"
          labels={{ system: 'System', light: 'Light', dark: 'Dark' }}
        />
        <PreferenceSwitchRow
          preferenceKey="keepAwake"
          title="Keep screen awake"
          subtitle="On the Dashboard while connected. Always while Log is armed."
        />
      </Section>
      <DataSection />
      <Text variant="label" tone="mutedForeground" className="text-center">
        Boostscope {appConfig.expo.version}
      </Text>
    </Screen>
  );
}
