/** The tune that the simulated engine runs. */
export interface EngineCalibration {
  /** Identifier F806, as hex. */
  verificationNumber: string;
  peakBoostTargetKpa: number;
  /** How far the pressure falls short of its target at the rev limit. */
  boostShortfallKpa: number;
  ignitionOffsetDegrees: number;
  fullLoadLambda: number;
  /** The share of pulls that knock, from 0 to 1. */
  knockProbability: number;
}

export const DEFAULT_CALIBRATION: EngineCalibration = {
  verificationNumber: '5C1E07A4',
  peakBoostTargetKpa: 172,
  boostShortfallKpa: 0,
  ignitionOffsetDegrees: 0,
  fullLoadLambda: 0.81,
  knockProbability: 0.4
};
