import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Chip } from '../../../components/ui/chip';
import { usePids } from '../../pids/pid-list.context';
import { listTriggerPids } from '../trigger-suggestions';

/** The variables that a trigger can use, one tap away. */
export function VariableChips({
  onSelect
}: {
  onSelect: (variable: string) => void;
}): ReactElement | null {
  const pids = usePids();
  const triggerPids = useMemo(() => listTriggerPids(pids), [pids]);

  if (triggerPids.length === 0) {
    return null;
  }

  return (
    <FlatList
      horizontal
      data={triggerPids}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <Chip
          label={`${item.variable} · ${item.name}`}
          aria-label={`Add a condition on ${item.name}`}
          onPress={() => onSelect(item.variable)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -16 },
  content: { gap: 8, paddingHorizontal: 16 }
});
