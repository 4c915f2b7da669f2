import { useState, type ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Sheet } from '../../../../components/ui/sheet';
import { SwitchRow } from '../../../../components/ui/switch-row';
import { Text } from '../../../../components/ui/text';
import { getErrorMessage } from '../../../../lib/errors';
import { usePids } from '../../pid-list.context';
import type { Pid, PidDefinition } from '../../pid.types';
import {
  planTransmissionDefaults,
  TRANSMISSION_DEFAULTS,
  type BundledPidList
} from '../../transmission-defaults';
import { AddPidsButton } from './add-pids-button';

interface TransmissionDefaultsSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function TransmissionDefaultsSheet({
  isOpen,
  onClose
}: TransmissionDefaultsSheetProps): ReactElement {
  return (
    <Sheet title="Transmission defaults" isOpen={isOpen} onClose={onClose}>
      <DefaultsPicker onAdded={onClose} />
    </Sheet>
  );
}

function createPreview(
  lists: readonly BundledPidList[],
  pids: readonly Pid[]
): { definitions: PidDefinition[]; note: string } {
  try {
    const definitions = planTransmissionDefaults(lists, pids);

    return {
      definitions,
      note:
        lists.length > 0 && definitions.length === 0
          ? 'These PIDs are already in your list.'
          : 'They are added to your list and replace nothing. Gearboxes differ, so check that the fluid temperature looks right.'
    };
  } catch (error) {
    return { definitions: [], note: getErrorMessage(error) };
  }
}

function DefaultsPicker({ onAdded }: { onAdded: () => void }): ReactElement {
  const pids = usePids();
  const [selectedLists, setSelectedLists] = useState([
    TRANSMISSION_DEFAULTS[0]
  ]);
  const { definitions, note } = createPreview(selectedLists, pids);

  function setIsSelected(list: BundledPidList, isSelected: boolean): void {
    setSelectedLists(
      TRANSMISSION_DEFAULTS.filter(other =>
        other === list ? isSelected : selectedLists.includes(other)
      )
    );
  }

  return (
    <>
      <View>
        {TRANSMISSION_DEFAULTS.map(list => (
          <SwitchRow
            key={list.title}
            title={list.title}
            subtitle={list.description}
            isOn={selectedLists.includes(list)}
            onChange={isSelected => setIsSelected(list, isSelected)}
          />
        ))}
      </View>
      <Text variant="label" tone="mutedForeground">
        {note}
      </Text>
      <AddPidsButton definitions={definitions} onAdded={onAdded} />
    </>
  );
}
