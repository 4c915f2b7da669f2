import { useNavigation } from '@react-navigation/native';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../components/ui/button';
import { Sheet } from '../../../components/ui/sheet';
import { Text } from '../../../components/ui/text';
import { usePreference } from '../../preferences/preferences.context';
import { useSampleSource } from '../../sampling/sampling.context';
import { formatSampleRate } from '../link-status';
import { PriorityOffer } from './priority-offer';
import { StatusRow } from './status-row';

/** Shows the achieved rate. A tap explains it and offers priority PIDs. */
export function RateLimitNotice(): ReactElement {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const targetRate = formatSampleRate(1000 / usePreference('intervalMs'));
  const achievedRate = useStore(useSampleSource().store, state =>
    state.isRateLimited && state.rowsPerSecond !== null
      ? formatSampleRate(state.rowsPerSecond)
      : null
  );

  function openPidList(): void {
    setIsSheetOpen(false);
    navigation.navigate('Tabs', { screen: 'Pids' });
  }

  return (
    <>
      {achievedRate !== null && (
        <StatusRow
          icon={HourglassIcon}
          tone="warning"
          title="Sample rate limited"
          detail={achievedRate}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <Sheet
        isOpen={isSheetOpen}
        title="Sample rate"
        onClose={() => setIsSheetOpen(false)}
      >
        <Text tone="mutedForeground">
          Your sample interval asks for {targetRate}
          {achievedRate !== null && `, and the car manages ${achievedRate}`}.
          Mode 22 reads a few PIDs at a time, so each one that you turn off
          speeds up the rest. Logs run at the rate achieved.
        </Text>
        <PriorityOffer onAccepted={() => setIsSheetOpen(false)} />
        <Button
          label="Open PID list"
          variant="secondary"
          onPress={openPidList}
        />
      </Sheet>
    </>
  );
}
