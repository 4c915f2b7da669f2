import { useNavigation } from '@react-navigation/native';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../components/ui/button';
import { Notice } from '../../../components/ui/notice';
import { formatCount, formatDuration } from '../../../lib/format';
import { useRecorder } from '../../logging/recorder.context';
import type { SessionEndCause } from '../../logging/recorder.types';
import { useLogRepository } from '../../logs/logs.context';
import { useRecentSession } from '../hooks/use-recent-session';
import { DismissButton } from './dismiss-button';

/** Only the causes that the user did not ask for need explaining. */
const END_CAUSE_TEXTS: Partial<Record<SessionEndCause, string>> = {
  rowLimit: 'row limit reached',
  pidListChanged: 'the PID list changed',
  linkLost: 'interrupted',
  writeFailed: 'interrupted'
};

export function RecorderErrorNotice(): ReactElement | null {
  const recorder = useRecorder();
  const errorMessage = useStore(recorder.store, state => state.errorMessage);

  if (errorMessage === null) {
    return null;
  }

  return (
    <Notice
      icon={CircleAlertIcon}
      tone="danger"
      title={errorMessage}
      action={<DismissButton onPress={recorder.dismissError} />}
    />
  );
}

export function LogSavedNotice(): ReactElement | null {
  const navigation = useNavigation();
  const session = useRecentSession();
  const summary = useStore(useLogRepository().store, ({ summaries }) =>
    summaries.find(({ source }) => source === 'recorded')
  );
  const isLogging = useStore(
    useRecorder().store,
    state => state.status === 'logging'
  );

  // During the next pull the gauges need the space, and until its rows are
  // stored `session` is still the previous log.
  if (!session || summary?.id !== session.id || isLogging) {
    return null;
  }

  const details = [
    formatDuration(summary.durationMs),
    END_CAUSE_TEXTS[session.endCause] ?? formatCount(summary.rowCount, 'row')
  ];

  return (
    <Notice
      icon={CircleCheckIcon}
      tone="success"
      title="Log saved"
      description={details.join(' · ')}
      action={
        <Button
          label="View log"
          variant="secondary"
          size="small"
          onPress={() =>
            navigation.navigate('LogDetail', { sessionId: summary.id })
          }
        />
      }
    />
  );
}
