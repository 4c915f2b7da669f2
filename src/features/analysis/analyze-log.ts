import { formatQuantity } from '../../lib/format';
import type { UnitSystem } from '../../lib/units';
import type { LogColumns, RoleOverrides } from '../logs/log.types';
import type {
  AnalyzedPull,
  ChannelRole,
  FindingSeverity,
  LogAnalysis,
  Pull,
  RoleAssignments
} from './analysis.types';
import { assignRoles } from './channel-roles';
import { checkBoost } from './checks/check-boost';
import {
  checkFuelPressure,
  checkLambda,
  findLoadedRanges
} from './checks/check-fuelling';
import { checkKnock } from './checks/check-knock';
import { selectPullRows } from './checks/pull-rows';
import {
  findPulls,
  FULL_PEDAL_PERCENT,
  MIN_PULL_CLIMB_RPM,
  MIN_PULL_DURATION_MS,
  type PullSignals
} from './find-pulls';
import {
  maskNonPositive,
  readKnockSeries,
  readRoleSeries,
  type Series
} from './role-series';

const SEVERITY_ORDER: readonly FindingSeverity[] = [
  'danger',
  'warning',
  'unchecked',
  'ok'
];

async function checkPulls(
  columns: LogColumns,
  roles: RoleAssignments,
  signals: PullSignals,
  pulls: readonly Pull[],
  units: UnitSystem
): Promise<AnalyzedPull[]> {
  const readRole = (role: ChannelRole): Promise<Series | null> =>
    readRoleSeries(columns, roles, role);
  const knock = await readKnockSeries(columns, roles);
  const pressure = await readRole('chargePressure');
  const pressureTarget = await readRole('chargePressureTarget');
  const lambda = await readRole('lambda');
  const lambdaTarget = await readRole('lambdaTarget');
  const fuelPressure = await readRole('fuelPressure');
  const fuelPressureTarget = await readRole('fuelPressureTarget');

  return pulls.map(pull => {
    const rows = selectPullRows(signals, pull);
    const boost = checkBoost(rows, pressure, pressureTarget, units);
    const loadedRanges = findLoadedRanges(rows, boost.spooledRanges);
    const findings = [
      ...checkKnock(rows, knock),
      ...boost.findings,
      ...checkLambda(rows, loadedRanges, lambda, lambdaTarget),
      ...checkFuelPressure(rows, loadedRanges, fuelPressure, fuelPressureTarget)
    ];

    return {
      ...pull,
      findings: SEVERITY_ORDER.flatMap(severity =>
        findings.filter(finding => finding.severity === severity)
      )
    };
  });
}

function explainNoPulls(engineSpeed: Series, pedal: Series): string {
  const unreadSeries = [engineSpeed, pedal].find(series =>
    series.values.every(Number.isNaN)
  );

  return unreadSeries
    ? `${unreadSeries.channel.name} was never read, so pulls cannot be found.`
    : `A pull is ${pedal.channel.name} at ${FULL_PEDAL_PERCENT} % or more for ${MIN_PULL_DURATION_MS / 1000} s in one gear, while engine speed climbs ${formatQuantity(MIN_PULL_CLIMB_RPM, 0, 'rpm')}.`;
}

/** Reads only the channels that have a role. `units` words the findings. */
export async function analyzeLog(
  columns: LogColumns,
  roleOverrides: RoleOverrides,
  units: UnitSystem
): Promise<LogAnalysis> {
  const roles = assignRoles(columns.channels, roleOverrides);
  const engineSpeed = await readRoleSeries(columns, roles, 'engineSpeed');
  const pedal = await readRoleSeries(columns, roles, 'pedal');

  if (!engineSpeed || !pedal) {
    const missingName = engineSpeed ? 'pedal' : 'engine speed';

    return {
      roles,
      pulls: [],
      noPullsReason: `No ${missingName} PID was recognised, so pulls cannot be found.`
    };
  }

  const signals = {
    timesMs: columns.timesMs,
    rpms: maskNonPositive(engineSpeed.values),
    pedalPercents: pedal.values,
    gear: await readRoleSeries(columns, roles, 'gear')
  };
  const pulls = findPulls(signals);

  return pulls.length === 0
    ? { roles, pulls: [], noPullsReason: explainNoPulls(engineSpeed, pedal) }
    : {
        roles,
        pulls: await checkPulls(columns, roles, signals, pulls, units),
        noPullsReason: null
      };
}
