import type {
  AirVariable,
  CombustionVariable,
  DriveVariables,
  TransmissionVariable
} from './drive.types';
import type { EngineCalibration } from './engine-calibration';
import {
  AMBIENT_PRESSURE_KPA,
  getGearRpm,
  getProgress,
  type PowertrainState
} from './powertrain';

interface DriveSnapshot {
  state: PowertrainState;
  calibration: EngineCalibration;
  knockDegrees: number;
  /** Returns sensor noise between -`amplitude` and `amplitude`. */
  getNoise(amplitude: number): number;
}

function computeAirVariables({
  state,
  getNoise
}: DriveSnapshot): Record<AirVariable, number> {
  const { engineRpm, manifoldKpa, manifoldTargetKpa } = state;
  const boostShare = getProgress(manifoldKpa, AMBIENT_PRESSURE_KPA, 280);
  const airMassMg = manifoldKpa * 5.1;

  return {
    ambientKpa: AMBIENT_PRESSURE_KPA,
    manifoldKpa: manifoldKpa + getNoise(0.4 + boostShare),
    manifoldTargetKpa,
    chargeKpa: Math.max(manifoldKpa + 2, AMBIENT_PRESSURE_KPA) + getNoise(0.8),
    chargeTargetKpa: Math.max(manifoldTargetKpa + 2, AMBIENT_PRESSURE_KPA),
    airMassMg,
    airflowKgPerHour: (airMassMg * engineRpm * 120) / 1e6,
    throttlePercent: 3 + 0.97 * state.pedalPercent,
    wastegatePercent: 12 + 70 * boostShare + getNoise(0.6),
    turboKiloRpm: 18 + engineRpm / 130 + 125 * boostShare,
    intakeCelsius: state.intakeCelsius
  };
}

function computeCombustionVariables(
  snapshot: DriveSnapshot
): Record<CombustionVariable, number> {
  const { state, calibration, knockDegrees, getNoise } = snapshot;
  const load = getProgress(state.manifoldKpa, 90, 230);
  const lambdaTarget = 1 - (1 - calibration.fullLoadLambda) * load;
  const railTargetBar = 110 + 90 * getProgress(state.manifoldKpa, 40, 180);
  const rpmShare = getProgress(state.engineRpm, 2500, 6500);
  const fullLoadIgnition =
    -4 + 11 * rpmShare + calibration.ignitionOffsetDegrees;
  const partLoadIgnition = 6 + 22 * getProgress(state.engineRpm, 800, 2600);

  return {
    lambda: lambdaTarget + getNoise(0.006),
    lambdaTarget,
    railBar: railTargetBar + getNoise(1.8),
    railTargetBar,
    lowFuelBar: 5.2 + load + getNoise(0.04),
    injectionMs: 0.5 + state.manifoldKpa / 48,
    fuelPumpPercent: 30 + 55 * load,
    shortTrimPercent: 1.5 * load + getNoise(1.2),
    longTrimPercent: 1.6,
    ignitionDegrees:
      partLoadIgnition * (1 - load) +
      fullLoadIgnition * load +
      knockDegrees / 4,
    knock1Degrees: 0,
    knock2Degrees: knockDegrees,
    knock3Degrees: 0,
    knock4Degrees: 0,
    knockAverageDegrees: knockDegrees / 4
  };
}

/** Odd gears use clutch 1 and even gears clutch 2. */
function computeTransmissionVariables({
  state,
  getNoise
}: DriveSnapshot): Record<TransmissionVariable, number> {
  const { gear, speedKph, torqueNm } = state;
  const isOddGear = gear % 2 === 1;
  const engagedBar = 2.5 + Math.max(torqueNm, 0) / 38 + getNoise(0.05);
  const clutch1Bar = isOddGear ? engagedBar : 0.4;
  const clutch2Bar = isOddGear ? 0.4 : engagedBar;
  const preselectedGear = gear === 1 ? 2 : gear - 1;

  return {
    shaft1Rpm: getGearRpm(isOddGear ? gear : preselectedGear, speedKph),
    shaft2Rpm: getGearRpm(isOddGear ? preselectedGear : gear, speedKph),
    clutch1Bar,
    clutch2Bar,
    clutch1Milliamps: 250 + clutch1Bar * 60,
    clutch2Milliamps: 250 + clutch2Bar * 60,
    clutch1Nm: isOddGear ? torqueNm : 0,
    clutch2Nm: isOddGear ? 0 : torqueNm,
    transmissionCelsius: 72 + state.intakeCelsius / 4
  };
}

export function computeDriveVariables(snapshot: DriveSnapshot): DriveVariables {
  const { state, getNoise } = snapshot;

  return {
    engineRpm: state.engineRpm + getNoise(5),
    pedalPercent: state.pedalPercent,
    gear: state.gear,
    speedKph: state.speedKph,
    torqueNm: state.torqueNm + getNoise(1.5),
    torqueTargetNm: (state.manifoldTargetKpa - 38) * 2,
    ambientCelsius: 21,
    coolantCelsius: 82 + state.intakeCelsius / 4,
    oilCelsius: 86 + state.intakeCelsius / 2.5,
    batteryVolts: 14.1 + getNoise(0.04),
    ethanolPercent: 10,
    ...computeAirVariables(snapshot),
    ...computeCombustionVariables(snapshot),
    ...computeTransmissionVariables(snapshot)
  };
}
