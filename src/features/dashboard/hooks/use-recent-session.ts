import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../../platform/services.context';
import { useRecorder } from '../../logging/recorder.context';
import type { RecorderState } from '../../logging/recorder.types';

const RECENT_SESSION_MS = 20_000;

/** Returns the last session for a short time after it is stored. */
export function useRecentSession(): RecorderState['lastSession'] {
  const { clock } = useServices();
  const session = useStore(useRecorder().store, state => state.lastSession);
  const [expiredSession, setExpiredSession] = useState(session);

  useEffect(() => {
    if (session !== expiredSession) {
      return clock.scheduleTimeout(
        () => setExpiredSession(session),
        RECENT_SESSION_MS
      );
    }
  }, [clock, session, expiredSession]);

  return session === expiredSession ? null : session;
}
