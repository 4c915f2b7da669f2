import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import CircleHelpIcon from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Button } from '../../../components/ui/button';
import type { LucideIcon } from '../../../components/ui/icon';
import { ListRow } from '../../../components/ui/list-row';
import { Text, type Tone } from '../../../components/ui/text';
import type {
  AnalyzedPull,
  Finding,
  FindingSeverity
} from '../../analysis/analysis.types';
import { formatPullRange, formatPullTitle } from '../pull-labels';

const SEVERITY_STYLES: Record<
  FindingSeverity,
  { icon: LucideIcon; iconTone: Tone; titleTone?: Tone }
> = {
  danger: { icon: TriangleAlertIcon, iconTone: 'danger' },
  warning: { icon: TriangleAlertIcon, iconTone: 'warning' },
  unchecked: {
    icon: CircleHelpIcon,
    iconTone: 'mutedForeground',
    titleTone: 'mutedForeground'
  },
  ok: {
    icon: CircleCheckIcon,
    iconTone: 'success',
    titleTone: 'mutedForeground'
  }
};

interface PullFindingsProps {
  pull: AnalyzedPull;
  pullIndex: number;
  onShowFinding: (finding: Finding) => void;
  onCompare: () => void;
}

export function PullFindings({
  pull,
  pullIndex,
  onShowFinding,
  onCompare
}: PullFindingsProps): ReactElement {
  return (
    <View>
      <View className="flex-row items-center border-b border-border pb-2">
        <View className="flex-1">
          <Text weight="semiBold" role="heading">
            {formatPullTitle(pull, pullIndex)}
          </Text>
          <Text variant="label" tone="mutedForeground">
            {formatPullRange(pull)}
          </Text>
        </View>
        <Button
          label="Compare"
          aria-label={`Compare pull ${pullIndex + 1}`}
          variant="ghost"
          size="small"
          onPress={onCompare}
          className="-mr-3"
        />
      </View>
      {pull.findings.map((finding, index) => (
        <ListRow
          key={index}
          title={finding.title}
          subtitle={finding.detail || undefined}
          onPress={
            finding.timeMs === null ? undefined : () => onShowFinding(finding)
          }
          {...SEVERITY_STYLES[finding.severity]}
        />
      ))}
    </View>
  );
}
