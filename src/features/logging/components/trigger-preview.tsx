import ZapIcon from 'lucide-react-native/icons/zap';
import ZapOffIcon from 'lucide-react-native/icons/zap-off';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/ui/notice';
import { usePids } from '../../pids/pid-list.context';
import { describeTrigger, parseTrigger } from '../../trigger/trigger';
import { useTriggerPreview } from '../hooks/use-trigger-preview';

/** Reads a valid equation back in words, with its live value. */
export function TriggerPreview({
  equation
}: {
  equation: string;
}): ReactElement | null {
  const trigger = parseTrigger(equation, usePids());
  const isMet = useTriggerPreview(equation);

  if (!trigger.isValid) {
    return null;
  }

  return (
    <Notice
      icon={isMet ? ZapIcon : ZapOffIcon}
      tone={isMet ? 'success' : 'mutedForeground'}
      title={describeTrigger(trigger.terms)}
      description={
        isMet === null
          ? 'Connect to the car for a live preview.'
          : `Trigger would be: ${isMet}`
      }
    />
  );
}
