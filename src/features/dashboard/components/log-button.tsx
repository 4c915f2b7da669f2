import CircleIcon from 'lucide-react-native/icons/circle';
import RadarIcon from 'lucide-react-native/icons/radar';
import SquareIcon from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { Button, type ButtonVariant } from '../../../components/ui/button';
import type { LucideIcon } from '../../../components/ui/icon';
import { playSelectionHaptic } from '../../../lib/haptics';
import { useRecorder } from '../../logging/recorder.context';
import type { RecorderStatus } from '../../logging/recorder.types';
import { useRecorderStatus } from '../hooks/use-recorder-status';

const APPEARANCES: Record<
  RecorderStatus,
  { variant: ButtonVariant; icon: LucideIcon; hint: string }
> = {
  off: { variant: 'primary', icon: CircleIcon, hint: 'Arms the trigger.' },
  armed: { variant: 'warning', icon: RadarIcon, hint: 'Turns logging off.' },
  logging: {
    variant: 'recording',
    icon: SquareIcon,
    hint: 'Stops and saves the log.'
  }
};

export function LogButton(): ReactElement {
  const recorder = useRecorder();
  const { status, label } = useRecorderStatus();
  const { variant, icon, hint } = APPEARANCES[status];

  function toggleLogging(): void {
    playSelectionHaptic();

    if (status === 'off') {
      recorder.arm();
    } else {
      void recorder.stop();
    }
  }

  return (
    <Button
      label={label}
      aria-label={status === 'off' ? 'Log: Off' : `Log: ${label}`}
      accessibilityHint={hint}
      variant={variant}
      icon={icon}
      size="large"
      className="flex-1"
      onPress={toggleLogging}
    />
  );
}
