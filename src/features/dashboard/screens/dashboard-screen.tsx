import { useState, type ReactElement } from 'react';
import { Screen } from '../../../components/ui/screen';
import { ScreenHeader } from '../../../components/ui/screen-header';
import { useWakeLock } from '../../../platform/use-wake-lock';
import { usePidImport } from '../../pids/hooks/use-pid-import';
import { usePids } from '../../pids/pid-list.context';
import { DEFAULT_TAB_NAME } from '../../pids/tab-field';
import { usePreference } from '../../preferences/preferences.context';
import { DashboardFooter } from '../components/dashboard-footer';
import { EmptyTab } from '../components/empty-tab';
import { ScrollingGaugeGrid } from '../components/scrolling-gauge-grid';
import { SetupGuide } from '../components/setup-guide';
import { StatusPill } from '../components/status-pill';
import { TabStrip } from '../components/tab-strip';
import { findTab } from '../gauge-tabs';
import { useGaugeTabs } from '../hooks/use-gauge-tabs';
import { useLinkStatus } from '../hooks/use-link-status';

export function DashboardScreen(): ReactElement {
  const hasPids = usePids().length > 0;
  const isLive = useLinkStatus() === 'live';
  // Held here, since the guide unmounts before the import's sheet has closed.
  const { startImport, importOverlay } = usePidImport();

  useWakeLock(usePreference('keepAwake') && isLive);

  return (
    <Screen
      header={
        <ScreenHeader title="Dashboard">
          <StatusPill />
        </ScreenHeader>
      }
    >
      {hasPids ? <GaugeTabs /> : <SetupGuide onImport={startImport} />}
      {importOverlay}
    </Screen>
  );
}

function GaugeTabs(): ReactElement {
  const tabs = useGaugeTabs();
  const [tabName, setTabName] = useState(DEFAULT_TAB_NAME);
  const tab = findTab(tabs, tabName);

  return (
    <>
      <TabStrip tabs={tabs} selectedTab={tab} onSelect={setTabName} />
      {tab.gauges.length > 0 ? (
        <ScrollingGaugeGrid tab={tab} />
      ) : (
        <EmptyTab hasOtherTabs={tabs.length > 1} />
      )}
      <DashboardFooter tab={tab} />
    </>
  );
}
