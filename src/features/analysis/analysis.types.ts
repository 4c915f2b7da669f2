import type { LogColumns } from '../logs/log.types';

export const CHANNEL_ROLES = [
  'engineSpeed',
  'pedal',
  'gear',
  'vehicleSpeed',
  'boost',
  'chargePressure',
  'chargePressureTarget',
  'lambda',
  'lambdaTarget',
  'knock',
  'ignition',
  'intakeTemperature',
  'fuelPressure',
  'fuelPressureTarget'
] as const;
export type ChannelRole = (typeof CHANNEL_ROLES)[number];

/**
 * `boost` is what a comparison overlays. `chargePressure` is the pressure that
 * has a target, which is often another channel: PUT rather than Boost.
 */
export const CHANNEL_ROLE_LABELS: Record<ChannelRole, string> = {
  engineSpeed: 'Engine speed',
  pedal: 'Pedal',
  gear: 'Gear',
  vehicleSpeed: 'Vehicle speed',
  boost: 'Boost',
  chargePressure: 'Charge pressure',
  chargePressureTarget: 'Charge pressure target',
  lambda: 'Lambda',
  lambdaTarget: 'Lambda target',
  knock: 'Knock',
  ignition: 'Ignition',
  intakeTemperature: 'Intake temperature',
  fuelPressure: 'Fuel pressure',
  fuelPressureTarget: 'Fuel pressure target'
};

/**
 * Channel indexes by role; none when the role was not logged. `knock` has one
 * per cylinder, and every other role has at most one.
 */
export type RoleAssignments = Record<ChannelRole, readonly number[]>;

export interface Pull {
  startRowIndex: number;
  /** Inclusive. */
  endRowIndex: number;
  startMs: number;
  endMs: number;
  /** Counted from 1. Null unless the log leaves no doubt. */
  gear: number | null;
  startRpm: number;
  endRpm: number;
}

/** `unchecked` means that the data for the check is missing or unusable. */
export type FindingSeverity = 'danger' | 'warning' | 'unchecked' | 'ok';

export interface Finding {
  check: 'knock' | 'boost' | 'lambda' | 'fuelPressure';
  severity: FindingSeverity;
  /** "Knock on cylinder 2" */
  title: string;
  /** "-3.4° at 5,720 rpm", in display units. */
  detail: string;
  /** The worst moment. Null when `severity` is `ok` or `unchecked`. */
  timeMs: number | null;
  /** The channels that show the finding. */
  channelIndexes: readonly number[];
}

export interface AnalyzedPull extends Pull {
  /** At least one per check, the most severe first. */
  findings: readonly Finding[];
}

export interface LogAnalysis {
  roles: RoleAssignments;
  pulls: readonly AnalyzedPull[];
  /** Why `pulls` is empty, in the user's words. Null when it is not. */
  noPullsReason: string | null;
}

/** One side of a comparison. */
export interface PullSource {
  columns: LogColumns;
  roles: RoleAssignments;
  pull: Pull;
}

/** One quantity of both pulls, in one display unit. */
export interface ComparisonSeries {
  /** Unique within a comparison. */
  label: string;
  unit: string;
  decimalPlaces: number;
  /** One value per entry of `PullComparison.rpms`. NaN is unread. */
  baselineValues: Float64Array;
  candidateValues: Float64Array;
}

/** A row of the table of what changed from the baseline to the candidate. */
export interface ComparisonChange {
  /** "Peak boost" */
  label: string;
  /** "1.56" */
  baselineText: string;
  candidateText: string;
  /** "+0.18 bar" */
  differenceText: string;
  verdict: 'better' | 'worse' | 'neutral';
}

export interface PullComparison {
  /** Evenly spaced over the common range. Empty when there is none. */
  rpms: Float64Array;
  series: readonly ComparisonSeries[];
  changes: readonly ComparisonChange[];
  /** What was left out and why, in the user's words. */
  notes: readonly string[];
  /** The mean over each pull: "31 °C". Null when it was not logged. */
  baselineIntakeTemperature: string | null;
  candidateIntakeTemperature: string | null;
}
