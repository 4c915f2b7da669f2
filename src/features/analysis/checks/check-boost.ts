import type { Channel } from '../../../lib/channel';
import { formatQuantity } from '../../../lib/format';
import {
  convertDecimalPlaces,
  findConversion,
  getDisplayConversion,
  type UnitSystem
} from '../../../lib/units';
import type { Finding } from '../analysis.types';
import {
  isAbsolutePressure,
  maskNonPositive,
  sliceRowsInUnit,
  type RowRange,
  type Series
} from '../role-series';
import { createNotLogged, createUnchecked } from './check-results';
import { checkTarget } from './check-target';
import {
  findMaxIndexInRanges,
  formatRowRpm,
  isFullyRead,
  type PullRows
} from './pull-rows';
import { BOOST_TOLERANCE_KPA, findSpooledRanges } from './spool';

interface BoostResult {
  findings: Finding[];
  /** Empty when the turbo did not spool, or when that cannot be told. */
  spooledRanges: readonly RowRange[];
}

/** Formats a pressure difference in the unit in which `channel` is shown. */
function formatKpa(kpa: number, channel: Channel, units: UnitSystem): string {
  const { unit } = getDisplayConversion(channel, units);
  const conversion = findConversion('kPa', unit) ?? {
    unit: 'kPa',
    scale: 1,
    offset: 0
  };

  return formatQuantity(
    kpa * conversion.scale,
    convertDecimalPlaces(0, conversion),
    conversion.unit
  );
}

/** Returns the row closest to target if no steady row is on it, else -1. */
function findSmallestShortfallIndex(
  rows: PullRows,
  excessKpa: Float64Array
): number {
  const index = findMaxIndexInRanges(excessKpa, rows.steadyRanges);

  return excessKpa[index] < -BOOST_TOLERANCE_KPA && isFullyRead(rows, excessKpa)
    ? index
    : -1;
}

/** Returns null when the unit is not one of pressure. */
function sliceKpa(series: Series, rows: PullRows): Float64Array | null {
  const kpa = sliceRowsInUnit(series, rows.range, 'kPa');

  return kpa && isAbsolutePressure(series.channel) ? maskNonPositive(kpa) : kpa;
}

function skipCheck(finding: Finding): BoostResult {
  return { findings: [finding], spooledRanges: [] };
}

function checkExcess(
  rows: PullRows,
  [actual, target]: readonly [Series, Series],
  excessKpa: Float64Array,
  spooledRanges: readonly RowRange[],
  units: UnitSystem
): Finding[] {
  const { channel } = actual;
  const describeError = (index: number): string =>
    `${channel.name} ${formatKpa(Math.abs(excessKpa[index]), channel, units)} ${excessKpa[index] < 0 ? 'low' : 'high'}`;
  const rule = { tolerance: BOOST_TOLERANCE_KPA, describeError };
  const shortfallIndex = findSmallestShortfallIndex(rows, excessKpa);

  if (shortfallIndex !== -1) {
    return [
      {
        check: 'boost',
        severity: 'warning',
        title: 'Boost never reached target',
        detail: `${describeError(shortfallIndex)} at best, at ${formatRowRpm(rows, shortfallIndex)}`,
        timeMs: rows.timesMs[shortfallIndex],
        channelIndexes: [actual.channelIndex, target.channelIndex]
      }
    ];
  }

  // The engine speed shows how much of the pull a late spool left unchecked.
  const spooledRpm = formatRowRpm(rows, spooledRanges[0]?.startRowIndex ?? 0);

  return checkTarget(rows, {
    check: 'boost',
    actual,
    target,
    ranges: spooledRanges,
    rules: [
      {
        ...rule,
        title: 'Boost over target',
        errors: excessKpa,
        maxSeverity: 'danger'
      },
      {
        ...rule,
        title: 'Boost under target',
        errors: excessKpa.map(kpa => -kpa),
        maxSeverity: 'warning'
      }
    ],
    passed: {
      title: 'Boost on target',
      detail: `${channel.name} held within ${formatKpa(BOOST_TOLERANCE_KPA, channel, units)} once spooled, from ${spooledRpm}`
    }
  });
}

export function checkBoost(
  rows: PullRows,
  actual: Series | null,
  target: Series | null,
  units: UnitSystem
): BoostResult {
  if (!actual || !target) {
    return skipCheck(createNotLogged('boost', actual));
  }

  const bothNames = `${actual.channel.name} and ${target.channel.name}`;
  const actualKpa = sliceKpa(actual, rows);
  const targetKpa = sliceKpa(target, rows);

  if (!actualKpa || !targetKpa) {
    return skipCheck(
      createUnchecked('boost', `${bothNames} need a unit such as kPa or psi`)
    );
  }

  if (
    isAbsolutePressure(actual.channel) !== isAbsolutePressure(target.channel)
  ) {
    return skipCheck(
      createUnchecked('boost', `Only one of ${bothNames} is absolute pressure`)
    );
  }

  const excessKpa = actualKpa.map((kpa, index) => kpa - targetKpa[index]);
  const spooledRanges = findSpooledRanges(rows, { actualKpa, targetKpa });

  return {
    findings: checkExcess(
      rows,
      [actual, target],
      excessKpa,
      spooledRanges,
      units
    ),
    spooledRanges
  };
}
