import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native-css/components';
import { Card } from '../../../components/ui/card';
import { Icon } from '../../../components/ui/icon';
import { Text } from '../../../components/ui/text';

interface SetupStepProps {
  stepNumber: number;
  isDone?: boolean;
  title: string;
  description: string;
  /** The step's buttons. */
  children: ReactNode;
}

export function SetupStep({
  stepNumber,
  isDone = false,
  title,
  description,
  children
}: SetupStepProps): ReactElement {
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-accent-subtle">
          {isDone ? (
            <Icon icon={CheckIcon} tone="accentText" size={16} />
          ) : (
            <Text variant="label" weight="bold" tone="accentText">
              {stepNumber}
            </Text>
          )}
        </View>
        <Text variant="title" role="heading" className="flex-1">
          {title}
        </Text>
      </View>
      <Text tone="mutedForeground">{description}</Text>
      {children && <View className="mt-2 gap-2">{children}</View>}
    </Card>
  );
}
