import type { LogChannel } from '../logs/log.types';
import type { Pid } from '../pids/pid.types';

/** Copies what a log keeps of a PID, so that later edits never change the log. */
export function snapshotChannel(pid: Pid): LogChannel {
  return {
    pidId: pid.id,
    name: pid.name,
    unit: pid.unit,
    isUnitFixed: pid.isUnitFixed,
    decimalPlaces: pid.decimalPlaces,
    rangeMin: pid.rangeMin,
    rangeMax: pid.rangeMax,
    warnMin: pid.warnMin,
    warnMax: pid.warnMax
  };
}
