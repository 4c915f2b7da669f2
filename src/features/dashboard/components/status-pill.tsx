import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Pressable } from '../../../components/ui/pressable';
import { useLinkLabel } from '../hooks/use-link-label';
import { useLinkStatus } from '../hooks/use-link-status';
import { LinkIndicator } from './link-indicator';

export function StatusPill(): ReactElement {
  const navigation = useNavigation();
  const status = useLinkStatus();
  const label = useLinkLabel(status);

  return (
    <Pressable
      aria-label={`Adapter: ${label}`}
      className="min-h-12 justify-center px-3"
      onPress={() => navigation.navigate('Connect')}
    >
      <View className="min-h-9 justify-center rounded-full border border-border bg-card px-3">
        <LinkIndicator status={status} label={label} />
      </View>
    </Pressable>
  );
}
