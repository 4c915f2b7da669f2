import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import ZapIcon from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Icon } from '../../../../components/ui/icon';
import { Text } from '../../../../components/ui/text';
import { useIsTextLarge } from '../../../../components/ui/use-is-text-large';
import { describePid } from '../../describe-pid';
import type { Pid } from '../../pid.types';
import { parseTabField } from '../../tab-field';

const UNKNOWN_STYLE_TEXT = 'Unknown gauge style';
const DISABLED_INPUT_TEXT = 'Needs a PID that is disabled';

export interface PidSummaryProps {
  pid: Pid;
  hasDisabledInput: boolean;
}

/** What a screen reader says for the summary. */
export function getSummaryLabel({
  pid,
  hasDisabledInput
}: PidSummaryProps): string {
  return [
    pid.name,
    `variable ${pid.variable}`,
    describePid(pid),
    pid.isPriority && 'Priority',
    parseTabField(pid.tabField).hasUnknownStyle && UNKNOWN_STYLE_TEXT,
    hasDisabledInput && DISABLED_INPUT_TEXT
  ]
    .filter(Boolean)
    .join(', ');
}

/** The variable, the name and the other columns of a list row. */
export function PidSummary({
  pid,
  hasDisabledInput
}: PidSummaryProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const tone = pid.enabled ? 'foreground' : 'mutedForeground';
  const variableBadge = (
    <View className="min-h-8 min-w-10 items-center justify-center rounded-sm bg-muted px-1">
      <Text variant="label" weight="semiBold" tone={tone}>
        {pid.variable}
      </Text>
    </View>
  );

  return (
    <>
      {!isTextLarge && variableBadge}
      <View className="flex-1 py-2">
        <View className="flex-row items-center gap-1.5">
          {isTextLarge && variableBadge}
          <Text weight="medium" tone={tone} className="shrink">
            {pid.name}
          </Text>
          {pid.isPriority && (
            <Icon icon={ZapIcon} tone="accentText" size={14} />
          )}
          {parseTabField(pid.tabField).hasUnknownStyle && (
            <View role="img" aria-label={UNKNOWN_STYLE_TEXT}>
              <Icon icon={TriangleAlertIcon} tone="warning" size={15} />
            </View>
          )}
        </View>
        <Text
          variant="caption"
          weight="regular"
          tone="mutedForeground"
          numberOfLines={3}
        >
          {describePid(pid)}
        </Text>
        {hasDisabledInput && (
          <Text variant="caption" tone="warning">
            {DISABLED_INPUT_TEXT}
          </Text>
        )}
      </View>
    </>
  );
}
