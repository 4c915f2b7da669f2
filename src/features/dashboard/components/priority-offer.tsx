import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Button } from '../../../components/ui/button';
import { useSnackbar } from '../../../components/ui/snackbar';
import { Text } from '../../../components/ui/text';
import { useErrorReporter } from '../../../components/ui/use-error-reporter';
import { formatCount } from '../../../lib/format';
import { usePidList, usePids } from '../../pids/pid-list.context';
import { suggestPriorityPids } from '../priority-suggestion';

export function PriorityOffer({
  onAccepted
}: {
  onAccepted: () => void;
}): ReactElement {
  const pidList = usePidList();
  const showSnackbar = useSnackbar();
  const reportError = useErrorReporter();
  const suggestedPids = suggestPriorityPids(usePids());
  const countText = formatCount(suggestedPids.length, 'PID');

  async function acceptSuggestion(): Promise<void> {
    try {
      await pidList.setPriority(
        suggestedPids.map(pid => pid.id),
        true
      );
      onAccepted();
      showSnackbar({ message: `Priority given to ${countText}` });
    } catch (error) {
      reportError('Priority was not changed', error);
    }
  }

  return (
    <View className="gap-2">
      <Text weight="semiBold" role="heading">
        Priority PIDs
      </Text>
      <Text tone="mutedForeground">
        These are read between all other requests. In a long list they refresh
        up to three times as often, and the others about half as often. You can
        choose them in the PID editor, under Advanced.
      </Text>
      {suggestedPids.length > 0 && (
        <>
          <Text>
            Suggested: {suggestedPids.map(pid => pid.name).join(', ')}
          </Text>
          <Button
            label={`Give priority to ${countText}`}
            className="mt-2"
            onPress={acceptSuggestion}
          />
        </>
      )}
    </View>
  );
}
