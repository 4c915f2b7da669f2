import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartLineIcon from 'lucide-react-native/icons/chart-line';
import GaugeIcon from 'lucide-react-native/icons/gauge';
import ListIcon from 'lucide-react-native/icons/list';
import SettingsIcon from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Icon, type LucideIcon } from '../components/ui/icon';
import { Pressable } from '../components/ui/pressable';
import { Text } from '../components/ui/text';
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

export function TabBar({
  state,
  navigation,
  insets
}: BottomTabBarProps): ReactElement {
  const selectedName = state.routes[state.index].name;

  return (
    <View
      role="tablist"
      className="flex-row rounded-t-xl bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ name, label, icon }) => {
        const isSelected = name === selectedName;
        const tone = isSelected ? 'accentText' : 'mutedForeground';

        return (
          <Pressable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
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
            <Text
              variant="caption"
              tone={tone}
              maxFontSizeMultiplier={1.2}
              numberOfLines={1}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
