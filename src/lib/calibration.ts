/** Identifies the software that the engine controller ran during a log. */
export interface Calibration {
  /** Identifier F187. */
  partNumber: string | null;
  /** Identifier F189. */
  softwareVersion: string | null;
  /** Identifier F806, as upper-case hex. */
  verificationNumber: string | null;
  /** The flashed file, where an imported log names it. */
  fileName: string | null;
}
