import { useNavigation } from '@react-navigation/native';
import CopyIcon from 'lucide-react-native/icons/copy';
import XIcon from 'lucide-react-native/icons/x';
import ZapIcon from 'lucide-react-native/icons/zap';
import ZapOffIcon from 'lucide-react-native/icons/zap-off';
import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { ActionMenu } from '../../../../components/ui/action-menu';
import { Button } from '../../../../components/ui/button';
import { IconButton } from '../../../../components/ui/icon-button';
import { Text } from '../../../../components/ui/text';
import { usePidActions } from '../../hooks/use-pid-actions';
import type { PidSelection } from '../../hooks/use-pid-selection';
import { supportsPriority } from '../../pid-list-rules';
import type { Pid } from '../../pid.types';

interface SelectionProps {
  selection: PidSelection;
  selectedPids: Pid[];
}

async function endSelectionAfter(
  action: Promise<boolean>,
  selection: PidSelection
): Promise<void> {
  if (await action) {
    selection.endSelection();
  }
}

export function SelectionHeader({
  selection,
  selectedPids,
  visiblePids
}: SelectionProps & { visiblePids: Pid[] }): ReactElement {
  const navigation = useNavigation();
  const { setPriority } = usePidActions();
  const isAllSelected = visiblePids.every(pid =>
    selection.selectedIds?.has(pid.id)
  );

  function duplicatePid(): void {
    selection.endSelection();
    navigation.navigate('PidEditor', {
      pidId: selectedPids[0].id,
      isCopy: true
    });
  }

  return (
    <View className="min-h-16 flex-row items-center px-1 pt-1">
      <IconButton
        label="End selection"
        icon={XIcon}
        onPress={selection.endSelection}
      />
      <Text variant="title" role="heading" isTabular className="flex-1">
        {selectedPids.length} selected
      </Text>
      <Button
        label={isAllSelected ? 'None' : 'All'}
        aria-label={isAllSelected ? 'Select none' : 'Select all'}
        variant="ghost"
        size="small"
        onPress={() =>
          selection.selectIds(
            isAllSelected
              ? []
              : [...selectedPids, ...visiblePids].map(pid => pid.id)
          )
        }
      />
      <ActionMenu
        label="Selection actions"
        actions={[
          {
            label: 'Give priority',
            icon: ZapIcon,
            disabled: !selectedPids.some(supportsPriority),
            onPress: () =>
              endSelectionAfter(setPriority(selectedPids, true), selection)
          },
          {
            label: 'Remove priority',
            icon: ZapOffIcon,
            disabled: !selectedPids.some(pid => pid.isPriority),
            onPress: () =>
              endSelectionAfter(setPriority(selectedPids, false), selection)
          },
          {
            label: 'Duplicate',
            icon: CopyIcon,
            disabled: selectedPids.length !== 1,
            onPress: duplicatePid
          }
        ]}
      />
    </View>
  );
}

export function SelectionFooter({
  selection,
  selectedPids
}: SelectionProps): ReactElement {
  const { deletePids, setEnabled } = usePidActions();

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Enable"
        aria-label="Enable selected"
        variant="secondary"
        className="grow"
        disabled={selectedPids.every(pid => pid.enabled)}
        onPress={() =>
          endSelectionAfter(setEnabled(selectedPids, true), selection)
        }
      />
      <Button
        label="Disable"
        aria-label="Disable selected"
        variant="secondary"
        className="grow"
        disabled={selectedPids.every(pid => !pid.enabled)}
        onPress={() =>
          endSelectionAfter(setEnabled(selectedPids, false), selection)
        }
      />
      <Button
        label="Delete"
        aria-label="Delete selected"
        variant="destructive"
        className="grow"
        disabled={selectedPids.length === 0}
        onPress={() => endSelectionAfter(deletePids(selectedPids), selection)}
      />
    </View>
  );
}
