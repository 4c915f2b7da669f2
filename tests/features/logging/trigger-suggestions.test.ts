import {
  listTriggerPids,
  suggestPullEquation
} from '../../../src/features/logging/trigger-suggestions';
import { createPid } from '../../support/pid-factory';

const AIRMASS = createPid({ name: 'Airmass', variable: 'air', unit: 'g/stk' });
const PEDAL = createPid({ name: 'Pedal Pos', variable: 'pp', unit: '%' });
const ENGINE_SPEED = createPid({
  name: 'Engine Speed',
  variable: 'rpm',
  unit: 'rpm'
});

describe('suggestPullEquation', () => {
  it('uses the variables of the list', () => {
    expect(suggestPullEquation([AIRMASS, PEDAL, ENGINE_SPEED])).toBe(
      'rpm>2000|pp>70'
    );
  });

  it('returns null when the pedal is disabled', () => {
    expect(
      suggestPullEquation([{ ...PEDAL, enabled: false }, ENGINE_SPEED])
    ).toBeNull();
  });
});

describe('listTriggerPids', () => {
  it('puts engine speed and pedal first', () => {
    expect(listTriggerPids([AIRMASS, PEDAL, ENGINE_SPEED])).toEqual([
      ENGINE_SPEED,
      PEDAL,
      AIRMASS
    ]);
  });

  it('omits disabled PIDs', () => {
    expect(listTriggerPids([{ ...AIRMASS, enabled: false }, PEDAL])).toEqual([
      PEDAL
    ]);
  });
});
