import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Icon } from '../../../components/ui/icon';
import { Pressable } from '../../../components/ui/pressable';
import { Text } from '../../../components/ui/text';
import { mergeClassNames } from '../../../lib/class-names';
import { formatCount } from '../../../lib/format';
import { useWarningLines, type WarningLine } from '../hooks/use-warning-lines';
import { useLiveValues } from '../live-values.context';

const MAX_BANNER_LINE_COUNT = 3;

function joinLines(lines: readonly WarningLine[]): string {
  return lines.map(line => `${line.name}: ${line.valueText}`).join(' · ');
}

/** Names each gauge that passed a limit, with its worst value. A tap dismisses it. */
export function WarningBanner({
  className
}: {
  className?: string;
}): ReactElement | null {
  const { warnings } = useLiveValues();
  const lines = useWarningLines();
  const hiddenLineCount = lines.length - MAX_BANNER_LINE_COUNT;

  if (lines.length === 0) {
    return null;
  }

  return (
    <Pressable
      aria-label={`Warning: ${joinLines(lines)}`}
      accessibilityHint="Dismisses the warning."
      className={mergeClassNames(
        'min-h-12 flex-row items-center gap-3 rounded-md border border-danger-border bg-danger-subtle px-3 py-2',
        className
      )}
      onPress={warnings.dismissAll}
    >
      <Icon icon={TriangleAlertIcon} tone="danger" />
      <View className="flex-1 gap-0.5">
        {lines.slice(-MAX_BANNER_LINE_COUNT).map(line => (
          <View key={line.pidId} className="flex-row flex-wrap gap-x-2">
            <Text weight="medium" className="shrink">
              {line.name}
            </Text>
            <Text weight="bold" tone="danger" isTabular className="shrink">
              {line.valueText}
            </Text>
          </View>
        ))}
        {hiddenLineCount > 0 && (
          <Text variant="label" tone="mutedForeground">
            and {formatCount(hiddenLineCount, 'earlier warning')}
          </Text>
        )}
      </View>
      <Icon icon={XIcon} tone="mutedForeground" size={22} />
    </Pressable>
  );
}

/** The same warnings on one line, newest first, for the top of Quick View. */
export function CompactWarningBanner(): ReactElement | null {
  const lines = useWarningLines();

  if (lines.length === 0) {
    return null;
  }

  return (
    <View role="alert" className="shrink flex-row items-center gap-1.5">
      <Icon icon={TriangleAlertIcon} tone="danger" size={16} />
      <Text
        weight="semiBold"
        tone="danger"
        isTabular
        numberOfLines={1}
        className="shrink"
      >
        {joinLines([...lines].reverse())}
      </Text>
    </View>
  );
}
