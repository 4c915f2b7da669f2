import CpuIcon from 'lucide-react-native/icons/cpu';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Notice } from '../../../components/ui/notice';
import { useSampleSource } from '../../sampling/sampling.context';
import { DismissButton } from './dismiss-button';

export function PatchNotice(): ReactElement | null {
  const [isDismissed, setIsDismissed] = useState(false);
  const isUnpatched = useStore(useSampleSource().store, ({ faultsByPidId }) =>
    Object.values(faultsByPidId).some(({ kind }) => kind === 'mode3eUnpatched')
  );

  if (!isUnpatched || isDismissed) {
    return null;
  }

  return (
    <Notice
      icon={CpuIcon}
      tone="warning"
      title="Mode 3E is not available"
      description="It needs the high-speed logging patch on the ECU. Mode 22 PIDs keep running."
      action={<DismissButton onPress={() => setIsDismissed(true)} />}
    />
  );
}
