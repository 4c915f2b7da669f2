import type { ReactElement, ReactNode } from 'react';
import { ConnectionProvider } from '../features/connection/connection.context';
import { LiveValuesProvider } from '../features/dashboard/live-values.context';
import { RecorderProvider } from '../features/logging/recorder.context';
import { LogRepositoryProvider } from '../features/logs/logs.context';
import { PidListProvider } from '../features/pids/pid-list.context';
import { PreferencesProvider } from '../features/preferences/preferences.context';
import { SampleSourceProvider } from '../features/sampling/sampling.context';
import { DataResetProvider } from '../features/settings/data-reset.context';
import { ServicesProvider } from '../platform/services.context';
import type { Runtime } from './create-runtime';

interface RuntimeProvidersProps {
  runtime: Runtime;
  children: ReactNode;
}

export function RuntimeProviders({
  runtime,
  children
}: RuntimeProvidersProps): ReactElement {
  return (
    <ServicesProvider value={runtime.services}>
      <PreferencesProvider value={runtime.preferences}>
        <PidListProvider value={runtime.pidList}>
          <LogRepositoryProvider value={runtime.logs}>
            <SampleSourceProvider value={runtime.samples}>
              <ConnectionProvider value={runtime.connection}>
                <RecorderProvider value={runtime.recorder}>
                  <LiveValuesProvider value={runtime.liveValues}>
                    <DataResetProvider value={runtime.resetAllData}>
                      {children}
                    </DataResetProvider>
                  </LiveValuesProvider>
                </RecorderProvider>
              </ConnectionProvider>
            </SampleSourceProvider>
          </LogRepositoryProvider>
        </PidListProvider>
      </PreferencesProvider>
    </ServicesProvider>
  );
}
