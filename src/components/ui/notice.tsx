import { cva } from 'class-variance-authority';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native-css/components';
import { mergeClassNames } from '../../lib/class-names';
import { Icon, type LucideIcon } from './icon';
import { Text } from './text';

const getNoticeClassName = cva(
  'min-h-14 flex-row items-center gap-3 rounded-md border px-3 py-2',
  {
    variants: {
      tone: {
        mutedForeground: 'border-border bg-card',
        success: 'border-border bg-card',
        warning: 'border-border bg-card',
        danger: 'border-danger-border bg-danger-subtle'
      }
    }
  }
);

interface NoticeProps {
  icon: LucideIcon;
  tone?: 'mutedForeground' | 'success' | 'warning' | 'danger';
  title: string;
  description?: string;
  /** A small button at the end. */
  action?: ReactNode;
  className?: string;
}

/** An inline banner. */
export function Notice({
  icon,
  tone = 'mutedForeground',
  title,
  description,
  action,
  className
}: NoticeProps): ReactElement {
  return (
    <View
      aria-live="polite"
      className={mergeClassNames(getNoticeClassName({ tone }), className)}
    >
      <Icon icon={icon} tone={tone} />
      <View className="flex-1">
        <Text weight="medium">{title}</Text>
        {description !== undefined && (
          <Text variant="label" tone="mutedForeground">
            {description}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}
