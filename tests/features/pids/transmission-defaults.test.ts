import {
  planTransmissionDefaults,
  TRANSMISSION_DEFAULTS
} from '../../../src/features/pids/transmission-defaults';
import { createPidDefinition } from '../../support/pid-factory';

const definitions = planTransmissionDefaults(TRANSMISSION_DEFAULTS, []);

it('has the ten known identifiers with their scales and units', () => {
  expect(
    definitions.map(pid => `${pid.identifierHex} ${pid.scale} ${pid.unit}`)
  ).toEqual([
    '2104 1 °C',
    '100C 0.05 Nm',
    '380C 1 rpm',
    '380D 1 rpm',
    '38EB 0.01 bar',
    '38EA 0.01 bar',
    '382E 0.05 Nm',
    '3838 0.05 Nm',
    '3835 0.1 mA',
    '383E 0.1 mA'
  ]);
});

it('reads each as a little-endian 2-byte value in mode 22', () => {
  expect(definitions).toMatchObject(
    Array(10).fill({
      mode: '22',
      controller: 'transmission',
      byteLength: 2,
      byteOrder: 'little'
    })
  );
});

it('replaces a variable that is in use', () => {
  const planned = planTransmissionDefaults(TRANSMISSION_DEFAULTS, [
    createPidDefinition({ variable: 'ft' })
  ]);

  expect(planned[0]).toMatchObject({ name: 'DSG Fluid Temp', variable: 'dft' });
});

it('adds nothing a second time', () => {
  expect(planTransmissionDefaults(TRANSMISSION_DEFAULTS, definitions)).toEqual(
    []
  );
});
