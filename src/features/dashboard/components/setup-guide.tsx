import { useNavigation } from '@react-navigation/native';
import BluetoothIcon from 'lucide-react-native/icons/bluetooth';
import DownloadIcon from 'lucide-react-native/icons/download';
import ListPlusIcon from 'lucide-react-native/icons/list-plus';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native-css/components';
import { Button } from '../../../components/ui/button';
import { Text } from '../../../components/ui/text';
import { useErrorReporter } from '../../../components/ui/use-error-reporter';
import { usePidList } from '../../pids/pid-list.context';
import { useLinkStatus } from '../hooks/use-link-status';
import { STARTER_PIDS } from '../starter-pids';
import { SetupStep } from './setup-step';

interface SetupGuideProps {
  onImport: () => void;
}

/** Takes the place of the gauges while the PID list is empty. */
export function SetupGuide({ onImport }: SetupGuideProps): ReactElement {
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="w-full max-w-140 gap-3 self-center px-4 pt-2 pb-6"
    >
      <View className="mb-1 gap-1">
        <Text variant="headline" role="heading">
          Two steps to live gauges
        </Text>
        <Text tone="mutedForeground">
          No account, no internet. Everything stays on this phone.
        </Text>
      </View>
      <PidStep onImport={onImport} />
      <AdapterStep />
    </ScrollView>
  );
}

function PidStep({ onImport }: SetupGuideProps): ReactElement {
  const navigation = useNavigation();
  const pidList = usePidList();
  const reportError = useErrorReporter();
  const [isAdding, setIsAdding] = useState(false);

  async function addStarterPids(): Promise<void> {
    setIsAdding(true);

    try {
      await pidList.addPids(STARTER_PIDS);
    } catch (error) {
      reportError('The starter list was not added', error);
      setIsAdding(false);
    }
  }

  return (
    <SetupStep
      stepNumber={1}
      title="Choose what to read"
      description="Each value is a PID. The starter list has boost, knock, lambda and other essentials for a Simos18 ECU, and needs no patch."
    >
      <Button
        label="Use the starter list"
        icon={ListPlusIcon}
        isLoading={isAdding}
        onPress={addStarterPids}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Import CSV"
          variant="secondary"
          icon={DownloadIcon}
          className="grow px-2"
          onPress={onImport}
        />
        <Button
          label="Add PID"
          variant="secondary"
          icon={PlusIcon}
          className="grow px-2"
          onPress={() => navigation.navigate('PidEditor', {})}
        />
      </View>
    </SetupStep>
  );
}

function AdapterStep(): ReactElement {
  const navigation = useNavigation();
  const isConnected = useLinkStatus() === 'live';

  return (
    <SetupStep
      stepNumber={2}
      isDone={isConnected}
      title="Connect the adapter"
      description={
        isConnected
          ? 'Connected. Gauges go live as soon as you have PIDs.'
          : 'Plug your Macchina A0 or clone, with BridgeLEG firmware, into the OBD port and turn the ignition on.'
      }
    >
      {!isConnected && (
        <Button
          label="Find my adapter"
          variant="secondary"
          icon={BluetoothIcon}
          onPress={() => navigation.navigate('Connect')}
        />
      )}
    </SetupStep>
  );
}
