import { createDisplayGauges } from '../../../src/features/dashboard/display-gauge';
import { createPid } from '../../support/pid-factory';

const PID = createPid({ controller: 'transmission', byteLength: 2 });

describe('createDisplayGauges', () => {
  it.each([
    [
      { kind: 'negativeResponse', code: 0x31 },
      'ERR 31',
      'Not supported by this controller'
    ],
    [
      { kind: 'negativeResponse', code: 0x0a },
      'ERR 0A',
      'Refused by the controller'
    ],
    [
      { kind: 'wrongLength', actualByteLength: 1 },
      '1 byte',
      'Wrong length: this PID is set to 2'
    ],
    [{ kind: 'noReply' }, '—', 'No reply from the transmission'],
    [{ kind: 'mode3eUnpatched' }, 'No patch', 'Mode 3E needs the logging patch']
  ])('describes the fault %j', (fault, title, detail) => {
    const [gauge] = createDisplayGauges(
      [{ pid: PID, style: 'ROUND', slotIndex: 0 }],
      'metric',
      { [PID.id]: fault }
    );

    expect(gauge.fault).toEqual({ title, detail });
  });
});
