import { UNREAD_TEXT, formatCount } from '../../lib/format';
import {
  getDisplayConversion,
  type UnitConversion,
  type UnitSystem
} from '../../lib/units';
import { formatHexNumber } from '../../protocol/bytes';
import { convertChannel } from '../gauges/display-channel';
import type { Gauge, GaugeFault } from '../gauges/gauge.types';
import type { Pid } from '../pids/pid.types';
import type { PidFault, SamplingState } from '../sampling/sampling.types';
import type { TabGauge } from './gauge-tabs';

/** A tab's gauge in display units, before it has a frame. */
export interface DisplayGauge extends TabGauge, Omit<Gauge, 'frame'> {
  conversion: UnitConversion;
}

/** By UDS negative response code. */
const REFUSAL_MEANINGS: Record<number, string> = {
  0x11: 'Mode not supported',
  0x12: 'Request not supported',
  0x13: 'Wrong identifier length',
  0x14: 'Reply would be too long',
  0x21: 'Controller is busy',
  0x22: 'Not available right now',
  0x31: 'Not supported by this controller',
  0x33: 'Locked by the controller',
  0x7e: 'Not allowed in this session',
  0x7f: 'Not allowed in this session'
};

function describeFault(fault: PidFault, pid: Pid): GaugeFault {
  switch (fault.kind) {
    case 'negativeResponse':
      return {
        title: `ERR ${formatHexNumber(fault.code, 1)}`,
        detail: REFUSAL_MEANINGS[fault.code] ?? 'Refused by the controller'
      };
    case 'wrongLength':
      return {
        title: formatCount(fault.actualByteLength, 'byte'),
        detail: `Wrong length: this PID is set to ${pid.byteLength}`
      };
    case 'noReply':
      return {
        title: UNREAD_TEXT,
        detail: `No reply from the ${pid.controller}`
      };
    case 'mode3eUnpatched':
      return { title: 'No patch', detail: 'Mode 3E needs the logging patch' };
    case 'identifierConflict':
      return {
        title: 'Conflict',
        detail: 'Another PID has the same identifier'
      };
    case 'pollListFull':
      return { title: 'No room', detail: 'Too many PIDs: turn some off' };
  }
}

export function createDisplayGauges(
  tabGauges: readonly TabGauge[],
  units: UnitSystem,
  faultsByPidId: SamplingState['faultsByPidId']
): DisplayGauge[] {
  return tabGauges.map((tabGauge, readingIndex) => {
    const { pid } = tabGauge;
    const conversion = getDisplayConversion(pid, units);
    const fault = faultsByPidId[pid.id];

    return {
      ...tabGauge,
      readingIndex,
      conversion,
      channel: convertChannel(pid, conversion),
      fault: fault ? describeFault(fault, pid) : null
    };
  });
}
