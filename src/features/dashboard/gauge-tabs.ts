import type { GaugeStyle } from '../../lib/gauge-style';
import type { Pid } from '../pids/pid.types';
import { DEFAULT_TAB_NAME, isSameTab, parseTabField } from '../pids/tab-field';

export interface TabGauge {
  pid: Pid;
  style: GaugeStyle;
  /** 0 is the top-left slot; slots run along the rows. */
  slotIndex: number;
}

export interface GaugeTab {
  name: string;
  /** In slot order. */
  gauges: readonly TabGauge[];
}

interface SlotRequest {
  pid: Pid;
  style: GaugeStyle;
  position: number | null;
}

/** Returns Default, then the enabled PIDs' tabs in order of first appearance. */
export function buildGaugeTabs(
  pids: readonly Pid[],
  defaultStyle: GaugeStyle
): GaugeTab[] {
  const tabs = [{ name: DEFAULT_TAB_NAME, requests: [] as SlotRequest[] }];

  for (const pid of pids.filter(({ enabled }) => enabled)) {
    for (const placement of parseTabField(pid.tabField).placements) {
      const { tabName, style, position } = placement;
      const request = { pid, style: style ?? defaultStyle, position };
      const tab = tabs.find(({ name }) => isSameTab(name, tabName));

      if (tab) {
        tab.requests.push(request);
      } else {
        tabs.push({ name: tabName, requests: [request] });
      }
    }
  }

  return tabs.map(({ name, requests }) => ({
    name,
    gauges: assignSlots(requests)
  }));
}

/** Falls back to Default when `tabName` no longer exists. */
export function findTab(tabs: readonly GaugeTab[], tabName: string): GaugeTab {
  return tabs.find(({ name }) => isSameTab(name, tabName)) ?? tabs[0];
}

/**
 * The first request for a `position` gets that slot. A later one gets the next
 * unrequested slot, and requests with a null `position` then fill the free slots.
 */
function assignSlots(requests: readonly SlotRequest[]): TabGauge[] {
  const gaugesBySlotIndex = new Map<number, TabGauge>();
  const displacedRequests: SlotRequest[] = [];

  function assignFreeSlot({ pid, style, position }: SlotRequest): void {
    let slotIndex = position ?? 0;

    while (gaugesBySlotIndex.has(slotIndex)) {
      slotIndex += 1;
    }

    gaugesBySlotIndex.set(slotIndex, { pid, style, slotIndex });
  }

  for (const request of requests) {
    if (request.position === null) {
      continue;
    }

    if (gaugesBySlotIndex.has(request.position)) {
      displacedRequests.push(request);
    } else {
      assignFreeSlot(request);
    }
  }

  displacedRequests.forEach(assignFreeSlot);
  requests.filter(({ position }) => position === null).forEach(assignFreeSlot);

  return [...gaugesBySlotIndex.values()].sort(
    (first, second) => first.slotIndex - second.slotIndex
  );
}
