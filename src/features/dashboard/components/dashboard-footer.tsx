import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native-css/components';
import { CompactText } from '../../../components/ui/compact-text';
import type { GaugeTab } from '../gauge-tabs';
import { LogButton } from './log-button';
import { PatchNotice } from './patch-notice';
import { QuickViewButton } from './quick-view-button';
import { RateLimitNotice } from './rate-limit-notice';
import { ReconnectBanner } from './reconnect-banner';
import { LogSavedNotice, RecorderErrorNotice } from './recorder-notices';
import { TriggerRow } from './trigger-row';
import { WarningBanner } from './warning-banner';

/**
 * Notices stack between the gauges, which are anchored to the top, and the
 * controls, which are anchored to the bottom. Neither moves when one appears.
 */
export function DashboardFooter({ tab }: { tab: GaugeTab }): ReactElement {
  return (
    <CompactText>
      <ScrollView
        className="max-h-1/3 shrink-0 grow-0"
        contentContainerClassName="gap-2 px-4 pt-1"
      >
        <WarningBanner />
        <RecorderErrorNotice />
        <ReconnectBanner />
        <LogSavedNotice />
        <PatchNotice />
      </ScrollView>
      <View className="px-4 pb-3">
        <RateLimitNotice />
        <TriggerRow />
        <View className="flex-row gap-2">
          <QuickViewButton tab={tab} />
          <LogButton />
        </View>
      </View>
    </CompactText>
  );
}
