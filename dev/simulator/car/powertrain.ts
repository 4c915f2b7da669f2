import type { EngineCalibration } from './engine-calibration';

export const AMBIENT_PRESSURE_KPA = 100;
export const STEP_MS = 10;

const IDLE_RPM = 780;
const RPM_PER_KPH_BY_GEAR = [0, 115, 66, 43, 31];
const KPH_PER_SECOND_PER_NM_AT_UNIT_RATIO = 0.00092;
const BRAKING_KPH_PER_SECOND = 21;

export interface PowertrainState {
  pedalPercent: number;
  gear: number;
  speedKph: number;
  engineRpm: number;
  manifoldKpa: number;
  manifoldTargetKpa: number;
  torqueNm: number;
  intakeCelsius: number;
}

export interface DriverInput {
  pedalPercent: number;
  isBraking: boolean;
}

/** The position of `value` between `start` and `end`, clamped to 0..1. */
export function getProgress(value: number, start: number, end: number): number {
  return Math.min(Math.max((value - start) / (end - start), 0), 1);
}

export function getGearRpm(gear: number, speedKph: number): number {
  return Math.max(RPM_PER_KPH_BY_GEAR[gear] * speedKph, IDLE_RPM);
}

/** One step of a first-order lag. */
function approachTarget(value: number, target: number, lagMs: number): number {
  return value + ((target - value) * STEP_MS) / lagMs;
}

function getManifoldTargetKpa(
  { pedalPercent, engineRpm }: PowertrainState,
  calibration: EngineCalibration
): number {
  const taperKpa = 42 * getProgress(engineRpm, 4300, 6600) ** 1.5;
  const fullLoadKpa =
    AMBIENT_PRESSURE_KPA + calibration.peakBoostTargetKpa - taperKpa;

  return 30 + (fullLoadKpa - 30) * (pedalPercent / 100) ** 1.15;
}

function stepManifoldPressure(
  state: PowertrainState,
  calibration: EngineCalibration
): number {
  const { engineRpm, manifoldKpa, manifoldTargetKpa } = state;
  const turboLimitKpa = 130 + 190 * getProgress(engineRpm, 2100, 3100);
  const shortfallKpa =
    calibration.boostShortfallKpa *
    getProgress(engineRpm, 5200, 6300) *
    getProgress(state.pedalPercent, 80, 100);
  const reachableKpa = Math.min(
    manifoldTargetKpa - shortfallKpa,
    turboLimitKpa
  );
  const isSpooling =
    reachableKpa > manifoldKpa && manifoldKpa > AMBIENT_PRESSURE_KPA;

  return approachTarget(manifoldKpa, reachableKpa, isSpooling ? 260 : 90);
}

function getAccelerationKphPerSecond(
  { gear, speedKph, torqueNm }: PowertrainState,
  isBraking: boolean
): number {
  if (isBraking) {
    return -BRAKING_KPH_PER_SECOND;
  }

  const drag = 0.9 + (speedKph / 100) ** 2;

  return (
    torqueNm * RPM_PER_KPH_BY_GEAR[gear] * KPH_PER_SECOND_PER_NM_AT_UNIT_RATIO -
    drag
  );
}

/** Advances `state` by `STEP_MS`, in place. */
export function stepPowertrain(
  state: PowertrainState,
  input: DriverInput,
  calibration: EngineCalibration
): void {
  const { engineRpm, manifoldKpa, gear, speedKph } = state;
  const acceleration = getAccelerationKphPerSecond(state, input.isBraking);
  const efficiency = 1 - 0.14 * getProgress(engineRpm, 4200, 6600);
  const boostKpa = Math.max(manifoldKpa - AMBIENT_PRESSURE_KPA, 0);

  state.pedalPercent = approachTarget(
    state.pedalPercent,
    input.pedalPercent,
    50
  );
  state.manifoldTargetKpa = getManifoldTargetKpa(state, calibration);
  state.manifoldKpa = stepManifoldPressure(state, calibration);
  state.torqueNm = (manifoldKpa - 38) * 2.05 * efficiency;
  state.speedKph = Math.max(speedKph + (acceleration * STEP_MS) / 1000, 0);
  state.engineRpm = approachTarget(engineRpm, getGearRpm(gear, speedKph), 70);
  state.intakeCelsius = approachTarget(
    state.intakeCelsius,
    29 + boostKpa * 0.13,
    5000
  );
}
