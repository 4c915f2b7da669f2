import { computeDriveVariables } from './drive-variables';
import type { DriveVariables } from './drive.types';
import type { EngineCalibration } from './engine-calibration';
import {
  type DriverInput,
  getGearRpm,
  type PowertrainState,
  STEP_MS,
  stepPowertrain
} from './powertrain';
import { createRandom } from './random';

const CRUISE_GEAR = 3;
const CRUISE_KPH = 56;
const PULL_SHIFT_RPM = 6500;
const PART_LOAD_SHIFT_RPM = 3000;
const DOWNSHIFT_RPM = 1500;
const KNOCK_RPM = 5700;
const KNOCK_DEGREES = -3.375;
const KNOCK_RECOVERY_STEP_DEGREES = 0.75;
const KNOCK_RECOVERY_INTERVAL_MS = 400;

type PhaseName = 'cruise' | 'pull' | 'upshift' | 'brake' | 'idle' | 'launch';

interface Phase extends DriverInput {
  isOver(state: PowertrainState, elapsedMs: number): boolean;
  next: PhaseName;
}

const PHASES: Record<PhaseName, Phase> = {
  cruise: {
    pedalPercent: 14,
    isBraking: false,
    isOver: (_, elapsedMs) => elapsedMs >= 4000,
    next: 'pull'
  },
  pull: {
    pedalPercent: 100,
    isBraking: false,
    isOver: state => state.gear > CRUISE_GEAR,
    next: 'upshift'
  },
  upshift: {
    pedalPercent: 100,
    isBraking: false,
    isOver: (_, elapsedMs) => elapsedMs >= 800,
    next: 'brake'
  },
  brake: {
    pedalPercent: 0,
    isBraking: true,
    isOver: state => state.speedKph === 0,
    next: 'idle'
  },
  idle: {
    pedalPercent: 0,
    isBraking: true,
    isOver: (_, elapsedMs) => elapsedMs >= 1200,
    next: 'launch'
  },
  launch: {
    pedalPercent: 52,
    isBraking: false,
    isOver: state => state.speedKph >= CRUISE_KPH - 3,
    next: 'cruise'
  }
};

/** A seeded loop of about 24 s. It starts cruising, 4 s before a pull. */
export interface Drive {
  advance(durationMs: number): void;
  getVariables(): DriveVariables;
  /** Jumps to the start of a third-gear pull. */
  startPull(hasKnock: boolean): void;
}

function createCruiseState(): PowertrainState {
  return {
    pedalPercent: PHASES.cruise.pedalPercent,
    gear: CRUISE_GEAR,
    speedKph: CRUISE_KPH - 1,
    engineRpm: getGearRpm(CRUISE_GEAR, CRUISE_KPH - 1),
    manifoldKpa: 55,
    manifoldTargetKpa: 55,
    torqueNm: 35,
    intakeCelsius: 31
  };
}

function selectGear(state: PowertrainState, phaseName: PhaseName): number {
  const gearRpm = getGearRpm(state.gear, state.speedKph);

  if (phaseName === 'brake') {
    return gearRpm < DOWNSHIFT_RPM ? Math.max(state.gear - 1, 1) : state.gear;
  }

  const shouldUpshift =
    (phaseName === 'launch' && gearRpm > PART_LOAD_SHIFT_RPM) ||
    (phaseName === 'pull' && gearRpm > PULL_SHIFT_RPM);

  return shouldUpshift ? state.gear + 1 : state.gear;
}

/** The controller retards at once and gives the timing back in steps. */
function getKnockDegrees(sinceKnockMs: number): number {
  const stepCount = Math.floor(sinceKnockMs / KNOCK_RECOVERY_INTERVAL_MS);

  return Math.min(KNOCK_DEGREES + stepCount * KNOCK_RECOVERY_STEP_DEGREES, 0);
}

export function createDrive(
  calibration: EngineCalibration,
  seed: number
): Drive {
  // Two generators, so that the rate of reads cannot change which pulls knock.
  const getKnockRandom = createRandom(seed);
  const getNoiseRandom = createRandom(seed + 1);
  let state = createCruiseState();
  let phaseName: PhaseName = 'cruise';
  let phaseElapsedMs = 0;
  let unsteppedMs = 0;
  let isKnockDue = false;
  let sinceKnockMs = Infinity;
  let variables: DriveVariables | null = null;

  function enterPhase(name: PhaseName): void {
    phaseName = name;
    phaseElapsedMs = 0;
    isKnockDue =
      name === 'pull' && getKnockRandom() < calibration.knockProbability;
  }

  function runStep(): void {
    const phase = PHASES[phaseName];
    stepPowertrain(state, phase, calibration);
    state.gear = selectGear(state, phaseName);
    phaseElapsedMs += STEP_MS;
    sinceKnockMs += STEP_MS;

    if (isKnockDue && state.engineRpm >= KNOCK_RPM) {
      isKnockDue = false;
      sinceKnockMs = 0;
    }

    if (phase.isOver(state, phaseElapsedMs)) {
      enterPhase(phase.next);
    }
  }

  return {
    advance(durationMs) {
      for (
        unsteppedMs += durationMs;
        unsteppedMs >= STEP_MS;
        unsteppedMs -= STEP_MS
      ) {
        runStep();
        variables = null;
      }
    },
    getVariables() {
      variables ??= computeDriveVariables({
        state,
        calibration,
        knockDegrees: getKnockDegrees(sinceKnockMs),
        getNoise: amplitude => amplitude * (2 * getNoiseRandom() - 1)
      });

      return variables;
    },
    startPull(hasKnock) {
      state = createCruiseState();
      variables = null;
      enterPhase('pull');
      isKnockDue = hasKnock;
      sinceKnockMs = Infinity;
    }
  };
}
