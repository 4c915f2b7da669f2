export type AirVariable =
  | 'ambientKpa'
  | 'manifoldKpa'
  | 'manifoldTargetKpa'
  | 'chargeKpa'
  | 'chargeTargetKpa'
  | 'airMassMg'
  | 'airflowKgPerHour'
  | 'throttlePercent'
  | 'wastegatePercent'
  | 'turboKiloRpm'
  | 'intakeCelsius';

export type CombustionVariable =
  | 'lambda'
  | 'lambdaTarget'
  | 'railBar'
  | 'railTargetBar'
  | 'lowFuelBar'
  | 'injectionMs'
  | 'fuelPumpPercent'
  | 'shortTrimPercent'
  | 'longTrimPercent'
  | 'ignitionDegrees'
  | 'knock1Degrees'
  | 'knock2Degrees'
  | 'knock3Degrees'
  | 'knock4Degrees'
  | 'knockAverageDegrees';

export type TransmissionVariable =
  | 'shaft1Rpm'
  | 'shaft2Rpm'
  | 'clutch1Bar'
  | 'clutch2Bar'
  | 'clutch1Milliamps'
  | 'clutch2Milliamps'
  | 'clutch1Nm'
  | 'clutch2Nm'
  | 'transmissionCelsius';

type VehicleVariable =
  | 'engineRpm'
  | 'pedalPercent'
  | 'gear'
  | 'speedKph'
  | 'torqueNm'
  | 'torqueTargetNm'
  | 'ambientCelsius'
  | 'coolantCelsius'
  | 'oilCelsius'
  | 'batteryVolts'
  | 'ethanolPercent';

/** What the car's sensors read. A name ends in its unit, where it has one. */
export type DriveVariable =
  VehicleVariable | AirVariable | CombustionVariable | TransmissionVariable;

export type DriveVariables = Record<DriveVariable, number>;
