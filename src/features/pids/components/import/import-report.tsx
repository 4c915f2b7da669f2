import { BottomSheetSectionList } from '@gorhom/bottom-sheet';
import CircleSlashIcon from 'lucide-react-native/icons/circle-slash';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PlusIcon from 'lucide-react-native/icons/plus';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native-css/components';
import { ListRow } from '../../../../components/ui/list-row';
import { Text, type Tone } from '../../../../components/ui/text';
import type { ImportPlan } from '../../csv/import.types';
import { describePid } from '../../describe-pid';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 8 };

type ReportRow = ComponentProps<typeof ListRow>;

interface ReportSection {
  title: string;
  tone: Tone;
  data: ReportRow[];
}

function describeLine(row: { lineNumber: number; name: string }): string {
  return [`Line ${row.lineNumber}`, row.name].filter(Boolean).join(' · ');
}

function createSections(plan: ImportPlan): ReportSection[] {
  return [
    {
      title: 'Skipped',
      tone: 'warning',
      data: plan.skippedRows.map(row => ({
        icon: CircleSlashIcon,
        title: describeLine(row),
        subtitle: row.reason
      }))
    },
    {
      title: 'Adjusted',
      tone: 'foreground',
      data: [
        ...plan.ignoredColumns.map(column => ({
          icon: PencilIcon,
          title: `Column “${column}”`,
          subtitle: /^smoothing$/i.test(column)
            ? 'Not imported: a log holds what the controller sent.'
            : 'Not imported.'
        })),
        ...plan.adjustments.map(adjustment => ({
          icon: PencilIcon,
          title: describeLine(adjustment),
          subtitle: adjustment.description
        }))
      ]
    },
    {
      title: 'To add',
      tone: 'accentText',
      data: plan.definitions.map(pid => ({
        icon: PlusIcon,
        title: pid.name,
        subtitle: `${pid.variable} · ${describePid(pid)}`
      }))
    }
  ];
}

interface ImportReportProps {
  plan: ImportPlan;
  /** Shown above the report, and scrolled with it. */
  children: ReactNode;
}

export function ImportReport({
  plan,
  children
}: ImportReportProps): ReactElement {
  const [skipped, adjusted, added] = createSections(plan);
  const sections = [skipped, adjusted, added].filter(
    section => section.data.length > 0
  );

  return (
    <BottomSheetSectionList<ReportRow, ReportSection>
      sections={sections}
      initialNumToRender={16}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={CONTENT_STYLE}
      ListHeaderComponent={
        <View className="gap-4">
          {children}
          {sections.length > 0 && (
            <View className="flex-row flex-wrap gap-2">
              {[added, skipped, adjusted].map(section => (
                <SectionCount key={section.title} {...section} />
              ))}
            </View>
          )}
        </View>
      }
      renderSectionHeader={({ section }) => (
        <Text
          variant="overline"
          tone="mutedForeground"
          role="heading"
          className="pt-6 pb-1"
        >
          {section.title}
        </Text>
      )}
      renderItem={({ item, section }) => (
        <ListRow {...item} iconTone={section.tone} />
      )}
    />
  );
}

function SectionCount({ title, tone, data }: ReportSection): ReactElement {
  return (
    <View
      accessible
      aria-label={`${title}: ${data.length}`}
      className="min-w-20 grow rounded-md bg-muted px-3 py-2"
    >
      <Text
        variant="headline"
        tone={data.length > 0 ? tone : 'mutedForeground'}
        isTabular
      >
        {data.length}
      </Text>
      <Text variant="label" tone="mutedForeground">
        {title}
      </Text>
    </View>
  );
}
