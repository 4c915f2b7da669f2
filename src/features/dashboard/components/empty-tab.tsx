import { useNavigation } from '@react-navigation/native';
import GaugeIcon from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native-css/components';
import { Button } from '../../../components/ui/button';
import { EmptyState } from '../../../components/ui/empty-state';

/** Only Default can be empty: any other tab exists through its gauges. */
export function EmptyTab({
  hasOtherTabs
}: {
  hasOtherTabs: boolean;
}): ReactElement {
  const navigation = useNavigation();

  return (
    <ScrollView className="flex-1" contentContainerClassName="grow">
      <EmptyState
        icon={GaugeIcon}
        title={hasOtherTabs ? 'No gauges on this tab' : 'Every PID is off'}
        description={
          hasOtherTabs
            ? 'Pick another tab, or move a PID here.'
            : 'Turn one on to see its gauge.'
        }
      >
        <Button
          label="Open PID list"
          variant="secondary"
          onPress={() => navigation.navigate('Tabs', { screen: 'Pids' })}
        />
      </EmptyState>
    </ScrollView>
  );
}
