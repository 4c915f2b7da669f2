import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartLineIcon from 'lucide-react-native/icons/chart-line';
import GaugeIcon from 'lucide-react-native/icons/gauge';
import ListIcon from 'lucide-react-native/icons/list';
import SettingsIcon from 'lucide-react-native/icons/settings';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native-css/components';
import { CompactText } from '../components/ui/compact-text';
import { Icon, type LucideIcon } from '../components/ui/icon';
import { Pressable } from '../components/ui/pressable';
import { Text } from '../components/ui/text';
import { RecorderBadge } from '../features/dashboard/components/recorder-badge';
import { WarningBanner } from '../features/dashboard/components/warning-banner';
import { mergeClassNames } from '../lib/class-names';
import type { TabParamList } from '../navigation/routes';

const TABS: readonly {
  name: keyof TabParamList;
  label: string;
  icon: LucideIcon;
}[] = [
  { name: 'Dashboard', label: 'Dashboard', icon: GaugeIcon },
  { name: 'Pids', label: 'PIDs', icon: ListIcon },
  { name: 'Logs', label: 'Logs', icon: ChartLineIcon },
  { name: 'Settings', label: 'Settings', icon: SettingsIcon }
];

/** Away from the Dashboard, it also shows warnings and the recorder's state. */
export function TabBar({
  state,
  navigation,
  insets
}: BottomTabBarProps): ReactElement {
  const selectedName = state.routes[state.index].name;
  const isDashboardHidden = selectedName !== 'Dashboard';

  return (
    <CompactText>
      <View>
        {isDashboardHidden && <WarningBanner className="mx-4 mt-1 mb-2" />}
        <View
          role="tablist"
          className="flex-row rounded-t-xl bg-card"
          style={{ paddingBottom: insets.bottom }}
        >
          {TABS.map(({ name, ...tab }) => (
            <TabButton
              key={name}
              isSelected={name === selectedName}
              badge={
                name === 'Dashboard' && isDashboardHidden && <RecorderBadge />
              }
              onPress={() => navigation.navigate(name)}
              {...tab}
            />
          ))}
        </View>
      </View>
    </CompactText>
  );
}

interface TabButtonProps {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  badge: ReactNode;
  onPress: () => void;
}

function TabButton({
  label,
  icon,
  isSelected,
  badge,
  onPress
}: TabButtonProps): ReactElement {
  const tone = isSelected ? 'accentText' : 'mutedForeground';

  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      className="flex-1 items-center gap-1 pt-2.5 pb-2"
    >
      <View
        className={mergeClassNames(
          'h-8 w-14 items-center justify-center overflow-hidden rounded-lg',
          isSelected && 'bg-accent-subtle'
        )}
      >
        <Icon icon={icon} tone={tone} />
      </View>
      <Text variant="caption" tone={tone} numberOfLines={1}>
        {label}
      </Text>
      <View className="absolute top-1 -right-4 left-1/2 items-start pl-1.5">
        {badge}
      </View>
    </Pressable>
  );
}
