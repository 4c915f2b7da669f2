import { useNavigation } from '@react-navigation/native';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import ZapIcon from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Tone } from '../../../components/ui/text';
import { useRecorder } from '../../logging/recorder.context';
import { usePids } from '../../pids/pid-list.context';
import { usePreference } from '../../preferences/preferences.context';
import { parseTrigger, type TriggerParseResult } from '../../trigger/trigger';
import { StatusRow } from './status-row';

function describeTriggerState(
  trigger: TriggerParseResult,
  isMet: boolean | null
): { detail: string; tone: Tone } {
  if (!trigger.isValid) {
    return { detail: 'Invalid trigger', tone: 'warning' };
  }

  if (trigger.terms.length === 0) {
    return { detail: 'Log starts at once', tone: 'mutedForeground' };
  }

  if (isMet === null) {
    return { detail: 'No data', tone: 'mutedForeground' };
  }

  return isMet
    ? { detail: 'Trigger met', tone: 'accentText' }
    : { detail: 'Not met', tone: 'mutedForeground' };
}

export function TriggerRow(): ReactElement {
  const navigation = useNavigation();
  const equation = usePreference('equation').trim();
  const trigger = parseTrigger(equation, usePids());
  const isMet = useStore(useRecorder().store, state => state.isTriggerMet);
  const { detail, tone } = describeTriggerState(trigger, isMet);

  return (
    <StatusRow
      icon={trigger.isValid ? ZapIcon : TriangleAlertIcon}
      tone={tone}
      title={equation || 'No trigger'}
      detail={detail}
      label={`Trigger: ${equation || 'none'}, ${detail}`}
      onPress={() => navigation.navigate('LoggingSettings')}
    />
  );
}
