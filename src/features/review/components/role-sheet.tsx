import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Button } from '../../../components/ui/button';
import { ListRow } from '../../../components/ui/list-row';
import { Sheet } from '../../../components/ui/sheet';
import { Text } from '../../../components/ui/text';
import {
  CHANNEL_ROLE_LABELS,
  CHANNEL_ROLES,
  type ChannelRole
} from '../../analysis/analysis.types';
import type { LogChannel } from '../../logs/log.types';
import type { RoleEditor } from '../hooks/use-log-review';
import { ChannelList } from './channel-list';

interface RoleSheetProps {
  isOpen: boolean;
  channels: readonly LogChannel[];
  editor: RoleEditor;
  onClose: () => void;
}

/** Lets the user correct which channel the analysis reads for each role. */
export function RoleSheet({
  isOpen,
  channels,
  editor: { roles, roleOverrides, saveRoleOverrides },
  onClose
}: RoleSheetProps): ReactElement {
  const [editedRole, setEditedRole] = useState<ChannelRole | null>(null);

  function closeSheet(): void {
    setEditedRole(null);
    onClose();
  }

  function assignRole(role: ChannelRole, channelIndexes: number[]): void {
    saveRoleOverrides({ ...roleOverrides, [role]: channelIndexes });
    setEditedRole(null);
  }

  function toggleKnockChannel(channelIndex: number): void {
    const knock = roles.knock.includes(channelIndex)
      ? roles.knock.filter(index => index !== channelIndex)
      : [...roles.knock, channelIndex];

    saveRoleOverrides({ ...roleOverrides, knock });
  }

  const footer = editedRole ? (
    <View className="flex-row gap-2">
      <Button
        label="Not logged"
        variant="secondary"
        onPress={() => assignRole(editedRole, [])}
        className="flex-1"
      />
      <Button
        label="All roles"
        onPress={() => setEditedRole(null)}
        className="flex-1"
      />
    </View>
  ) : (
    Object.keys(roleOverrides).length > 0 && (
      <Button
        label="Recognise all by name again"
        variant="secondary"
        onPress={() => saveRoleOverrides({})}
      />
    )
  );

  return (
    <Sheet
      isTall
      isOpen={isOpen}
      onClose={closeSheet}
      title={editedRole ? CHANNEL_ROLE_LABELS[editedRole] : 'PID roles'}
      footer={footer}
    >
      {editedRole ? (
        <ChannelList
          role={editedRole === 'knock' ? 'checkbox' : 'radio'}
          channels={channels}
          selectedIndexes={roles[editedRole]}
          onPress={index =>
            editedRole === 'knock'
              ? toggleKnockChannel(index)
              : assignRole(editedRole, [index])
          }
        />
      ) : (
        <RoleList channels={channels} roles={roles} onPress={setEditedRole} />
      )}
    </Sheet>
  );
}

interface RoleListProps extends Pick<RoleEditor, 'roles'> {
  channels: readonly LogChannel[];
  onPress: (role: ChannelRole) => void;
}

function RoleList({ channels, roles, onPress }: RoleListProps): ReactElement {
  return (
    <BottomSheetScrollView>
      <View className="px-4 pb-4">
        <Text tone="mutedForeground" className="pb-2">
          Pulls, findings and comparisons read these PIDs. Tap a role to correct
          it for this log.
        </Text>
        {CHANNEL_ROLES.map(role => (
          <ListRow
            key={role}
            title={CHANNEL_ROLE_LABELS[role]}
            subtitle={
              roles[role].map(index => channels[index].name).join(', ') ||
              'Not logged'
            }
            onPress={() => onPress(role)}
          />
        ))}
      </View>
    </BottomSheetScrollView>
  );
}
