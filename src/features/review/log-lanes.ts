import { getDecimalPlaces, getUnitLabel } from '../../lib/channel';
import {
  convertDecimalPlaces,
  convertValue,
  findConversion,
  getDisplayConversion,
  type UnitConversion,
  type UnitSystem
} from '../../lib/units';
import type { ChartLane, ChartSeries } from '../graph/chart.types';
import { getMaxTimeStepMs } from '../graph/time-axis';
import { createTrace, type Trace } from '../graph/trace';
import type { LogColumns } from '../logs/log.types';
import { listGroupIndexes, type LaneGroup } from './lane-groups';

async function loadTrace(
  { timesMs, readChannel }: LogColumns,
  channelIndex: number,
  conversion: UnitConversion
): Promise<Trace> {
  const values = await readChannel(channelIndex);
  const isIdentity = conversion.scale === 1 && conversion.offset === 0;

  return createTrace({
    xValues: timesMs,
    yValues: isIdentity
      ? values
      : values.map(value => convertValue(value, conversion)),
    maxXStep: getMaxTimeStepMs(timesMs)
  });
}

/** The lane takes its first channel's display unit, and the finest decimals. */
async function loadLane(
  columns: LogColumns,
  group: LaneGroup,
  firstColorIndex: number,
  units: UnitSystem
): Promise<ChartLane> {
  const channelIndexes = listGroupIndexes(group);
  const channels = channelIndexes.map(index => columns.channels[index]);
  const laneConversion = getDisplayConversion(channels[0], units);
  const conversions = channels.map(
    ({ unit }) => findConversion(unit, laneConversion.unit) ?? laneConversion
  );

  async function loadSeries(
    channelIndex: number,
    seriesIndex: number
  ): Promise<ChartSeries> {
    const { name } = channels[seriesIndex];
    const isTarget = channelIndex === group.targetIndex;

    return {
      name,
      label: isTarget ? 'Target' : name,
      appearance: isTarget
        ? 'target'
        : { colorIndex: firstColorIndex + seriesIndex },
      trace: await loadTrace(columns, channelIndex, conversions[seriesIndex])
    };
  }

  return {
    key: group.channelIndexes.join(),
    title: null,
    unit: getUnitLabel(channels[0].name, laneConversion.unit),
    decimalPlaces: Math.max(
      ...channels.map((channel, index) =>
        convertDecimalPlaces(getDecimalPlaces(channel), conversions[index])
      )
    ),
    series: await Promise.all(channelIndexes.map(loadSeries))
  };
}

/** Reads only the channels of `groups`, and indexes them for drawing. */
export function loadLogLanes(
  columns: LogColumns,
  groups: readonly LaneGroup[],
  units: UnitSystem
): Promise<ChartLane[]> {
  return Promise.all(
    groups.map((group, laneIndex) => loadLane(columns, group, laneIndex, units))
  );
}
