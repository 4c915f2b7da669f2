import SearchXIcon from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/ui/button';
import { Notice } from '../../../components/ui/notice';
import { Section } from '../../../components/ui/section';
import type { Finding, LogAnalysis, Pull } from '../../analysis/analysis.types';
import { PullFindings } from './pull-findings';

const PULL_PAGE_SIZE = 5;

interface FindingsSectionProps {
  analysis: LogAnalysis;
  /** When set, only this pull is listed. */
  focusedPullIndex: number | null;
  onShowFinding: (pull: Pull, finding: Finding) => void;
  onCompare: (pullIndex: number) => void;
  onEditRoles: () => void;
}

export function FindingsSection({
  analysis: { pulls, noPullsReason },
  focusedPullIndex,
  onShowFinding,
  onCompare,
  onEditRoles
}: FindingsSectionProps): ReactElement {
  const [pullLimit, setPullLimit] = useState(PULL_PAGE_SIZE);
  const pullIndexes =
    focusedPullIndex === null ? [...pulls.keys()] : [focusedPullIndex];

  return (
    <Section title="Findings" className="gap-5 pt-1">
      {noPullsReason !== null && (
        <Notice
          icon={SearchXIcon}
          title="No pulls in this log"
          description={noPullsReason}
        />
      )}
      {pullIndexes.slice(0, pullLimit).map(pullIndex => (
        <PullFindings
          key={pullIndex}
          pull={pulls[pullIndex]}
          pullIndex={pullIndex}
          onShowFinding={finding => onShowFinding(pulls[pullIndex], finding)}
          onCompare={() => onCompare(pullIndex)}
        />
      ))}
      {pullIndexes.length > pullLimit && (
        <Button
          label={`Show more pulls (${pullIndexes.length - pullLimit} left)`}
          variant="secondary"
          onPress={() => setPullLimit(pullLimit + PULL_PAGE_SIZE)}
        />
      )}
      <Button
        label="Check PID roles"
        variant="ghost"
        onPress={onEditRoles}
        className="-mt-3"
      />
    </Section>
  );
}
