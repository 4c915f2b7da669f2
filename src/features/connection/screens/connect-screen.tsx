import type { ReactElement } from 'react';
import { Button } from '../../../components/ui/button';
import { Screen } from '../../../components/ui/screen';
import { ScreenHeader } from '../../../components/ui/screen-header';
import type { RootScreenProps } from '../../../navigation/routes';
import { AdapterPicker } from '../components/adapter-picker';
import {
  BlockingMessage,
  isBlockingError
} from '../components/blocking-message';
import { ConnectedDetails } from '../components/connected-details';
import { ConnectionStatusLabel } from '../components/connection-status-label';
import { useConnectScreen } from '../hooks/use-connect-screen';

export function ConnectScreen({
  navigation
}: RootScreenProps<'Connect'>): ReactElement {
  const { state, connectAdapter, disconnect, startScan } =
    useConnectScreen(navigation);

  function renderContent(): ReactElement {
    if (state.status === 'connected') {
      return <ConnectedDetails state={state} />;
    }

    return isBlockingError(state.error) ? (
      <BlockingMessage error={state.error} onRetry={startScan} />
    ) : (
      <AdapterPicker state={state} onSelect={connectAdapter} />
    );
  }

  function renderFooter(): ReactElement | null {
    if (state.status === 'connected' || state.status === 'connecting') {
      const label = state.status === 'connected' ? 'Disconnect' : 'Cancel';

      return <Button label={label} variant="secondary" onPress={disconnect} />;
    }

    return state.isScanning || isBlockingError(state.error) ? null : (
      <Button label="Scan again" variant="secondary" onPress={startScan} />
    );
  }

  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader title="Connect" onBack={navigation.goBack}>
          <ConnectionStatusLabel state={state} />
        </ScreenHeader>
      }
      footer={renderFooter()}
    >
      {renderContent()}
    </Screen>
  );
}
