import type { LogRow } from '../../src/features/logs/log.types';
import { createPidCalculator } from '../../src/features/pids/calculate-pids';
import type { PidDefinition } from '../../src/features/pids/pid.types';
import type { Drive } from '../simulator/car/drive';
import { readMeasurement } from '../simulator/car/measurement';

interface DriveRowOptions {
  drive: Drive;
  pids: readonly PidDefinition[];
  rowCount: number;
  intervalMs: number;
}

/** The rows that logging `pids` would give, without the adapter in between. */
export function createDriveRows({
  drive,
  pids,
  rowCount,
  intervalMs
}: DriveRowOptions): LogRow[] {
  const calculateValues = createPidCalculator(pids);

  function readValue({ controller, identifierHex }: PidDefinition): number {
    const reading = readMeasurement(
      controller,
      parseInt(identifierHex, 16),
      variable => drive.getVariables()[variable]
    );

    return reading?.value ?? NaN;
  }

  return Array.from({ length: rowCount }, (_, rowIndex) => {
    const values = Float64Array.from(pids, readValue);
    calculateValues(values);
    drive.advance(intervalMs);

    return { timeMs: rowIndex * intervalMs, values };
  });
}
