import InfoIcon from 'lucide-react-native/icons/info';
import ThumbsDownIcon from 'lucide-react-native/icons/thumbs-down';
import ThumbsUpIcon from 'lucide-react-native/icons/thumbs-up';
import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Icon, type LucideIcon } from '../../../components/ui/icon';
import { Section } from '../../../components/ui/section';
import { Text, type Tone } from '../../../components/ui/text';
import { useIsTextLarge } from '../../../components/ui/use-is-text-large';
import type {
  ComparisonChange,
  PullComparison
} from '../../analysis/analysis.types';
import { formatRpmRange } from '../pull-labels';
import { IconCaption } from './icon-caption';

const VERDICT_STYLES: Record<
  ComparisonChange['verdict'],
  { tone: Tone; icon?: LucideIcon }
> = {
  better: { tone: 'success', icon: ThumbsUpIcon },
  worse: { tone: 'danger', icon: ThumbsDownIcon },
  neutral: { tone: 'foreground' }
};

function ChangeRow({
  label,
  baselineText,
  candidateText,
  differenceText,
  verdict
}: ComparisonChange): ReactElement {
  const isTextLarge = useIsTextLarge();
  const { tone, icon } = VERDICT_STYLES[verdict];
  const verdictText = verdict === 'neutral' ? '' : `, ${verdict}`;

  return (
    <View
      accessible
      aria-label={`${label}: ${baselineText} before, ${candidateText} after, ${differenceText}${verdictText}`}
      className="min-h-12 flex-row items-center gap-2 border-b border-border py-2"
    >
      <View
        className={
          isTextLarge
            ? 'flex-1'
            : 'flex-1 flex-row flex-wrap items-center justify-between gap-x-2'
        }
      >
        <Text className="shrink">{label}</Text>
        <Text
          variant="label"
          tone="mutedForeground"
          isTabular
          className="shrink"
        >
          {baselineText} → {candidateText}
        </Text>
      </View>
      <View className="min-w-22 flex-row items-center justify-end gap-1.5">
        {icon && <Icon icon={icon} tone={tone} size={13} />}
        <Text weight="semiBold" tone={tone} isTabular>
          {differenceText}
        </Text>
      </View>
    </View>
  );
}

/** What changed from the baseline to the candidate, and what was left out. */
export function ChangesTable({
  comparison: { rpms, changes, notes }
}: {
  comparison: PullComparison;
}): ReactElement {
  return (
    <Section
      title={`What changed, ${formatRpmRange(rpms[0], rpms[rpms.length - 1])}`}
      className="gap-3"
    >
      <View>
        {changes.map(change => (
          <ChangeRow key={change.label} {...change} />
        ))}
      </View>
      {notes.map(note => (
        <IconCaption key={note} icon={InfoIcon} text={note} />
      ))}
    </Section>
  );
}
