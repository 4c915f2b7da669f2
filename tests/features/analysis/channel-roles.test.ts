import {
  assignRoles,
  getDefaultChannelIndexes
} from '../../../src/features/analysis/channel-roles';
import { findTargetIndex } from '../../../src/features/analysis/channel-targets';
import { parseTestChannel } from '../../support/signal-factory';

function getRoleLabels(labels, overrides = {}) {
  const roles = assignRoles(labels.map(parseTestChannel), overrides);

  return Object.fromEntries(
    Object.entries(roles)
      .filter(([, indexes]) => indexes.length > 0)
      .map(([role, indexes]) => [
        role,
        indexes.map(index => labels[index]).join(' + ')
      ])
  );
}

test.each([
  ['engineSpeed', 'Engine Speed (rpm)'],
  ['engineSpeed', 'RPM ()'],
  ['engineSpeed', 'ENGINE_SPEED (1/min)'],
  ['pedal', 'Pedal Pos (%)'],
  ['pedal', 'Accelerator Pedal Position (%)'],
  ['gear', 'Current Gear ()'],
  ['vehicleSpeed', 'Vehicle Speed (km/hr)'],
  ['boost', 'Manifold Pressure (kPa)'],
  ['lambda', 'Lambda (l)'],
  ['lambda', 'AFR (AFR)'],
  ['knock', 'Knock Retard Cylinder 3 (deg)'],
  ['knock', 'Knock Avg (°)'],
  ['knock', 'Knock Cyl 1 (Â°)'],
  ['ignition', 'Ign Timing Avg (°)'],
  ['intakeTemperature', 'Intake Air Temp (°F)'],
  ['fuelPressure', 'Rail Pressure (bar)']
])('%s is recognised in %s', (role, label) => {
  expect(getRoleLabels([label])[role]).toBe(label);
});

test.each([
  'Turbo Speed (rpm)',
  'Speed (rpm)',
  'Engine Speed SP (rpm)',
  'Pedal (V)',
  'Brake Pedal (%)',
  'Target Gear ()',
  'Gearbox Temp (°C)',
  'Boost (%)',
  'Ambient Press (kpa)',
  'Lambda (V)',
  'Knock Cyl 1 (V)',
  'Knock Count 1 ()',
  'Ign Table (°)',
  'Turbo Air Temp (°C)',
  'HPFP Eff Vol (%)',
  'PUT SP (kpa)'
])('%s alone has no role', label => {
  expect(getRoleLabels([label])).toEqual({});
});

test('the pressure that is checked is one with its own target', () => {
  expect(
    getRoleLabels([
      'Boost (psi)',
      'MAP (kpa)',
      'MAP SP (kpa)',
      'PUT (kpa)',
      'PUT SP (kpa)'
    ])
  ).toEqual({
    boost: 'Boost (psi)',
    chargePressure: 'PUT (kpa)',
    chargePressureTarget: 'PUT SP (kpa)'
  });
});

test('the target of another pressure is not borrowed', () => {
  expect(getRoleLabels(['FP DI (bar)', 'FP MPI SP (bar)'])).toEqual({
    fuelPressure: 'FP DI (bar)'
  });
});

test('cylinders are preferred to average knock', () => {
  expect(
    getRoleLabels(['Knock Avg (°)', 'Knock Cyl 1 (°)', 'Knock Cyl 2 (°)']).knock
  ).toBe('Knock Cyl 1 (°) + Knock Cyl 2 (°)');
});

test('the pedal is preferred to the throttle', () => {
  expect(getRoleLabels(['TPS (%)', 'Pedal Pos (%)']).pedal).toBe(
    'Pedal Pos (%)'
  );
});

test('a correction assigns or clears a role', () => {
  expect(
    getRoleLabels(['Gear ()', 'N (rpm)'], { engineSpeed: [1], gear: [] })
  ).toEqual({ engineSpeed: 'N (rpm)' });
});

test.each([
  ['Torque (Nm)', 'Torque Req (Nm)', 1],
  ['Boost Actual (psi)', 'Target Boost (bar)', 1],
  ['Wastegate (%)', 'Wastegate SP (V)', null],
  ['Wastegate SP (%)', 'Wastegate (%)', null],
  ['Boost (kPa)', 'PUT SP (kPa)', null]
])('the target of %s beside %s is channel %p', (first, second, expected) => {
  expect(findTargetIndex([first, second].map(parseTestChannel), 0)).toBe(
    expected
  );
});

test.each([
  [
    ['A ()', 'Knock Cyl 1 (°)', 'PUT SP (kPa)', 'PUT (kPa)', 'RPM ()'],
    [4, 3, 2, 1]
  ],
  [
    ['A ()', 'B ()', 'C ()', 'D ()'],
    [0, 1, 2]
  ]
])('of %p the default graph shows %p', (labels, expected) => {
  const channels = labels.map(parseTestChannel);

  expect(getDefaultChannelIndexes(channels, assignRoles(channels, {}))).toEqual(
    expected
  );
});
