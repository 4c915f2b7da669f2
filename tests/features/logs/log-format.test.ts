import { groupLogsByDay } from '../../../src/features/logs/group-logs';
import {
  formatCalibration,
  formatLogDate,
  getLogTitle
} from '../../../src/features/logs/log-format';
import { NOW } from '../../support/log-factory';

const toIso = (...parts) => new Date(...parts).toISOString();

test.each([
  [toIso(2026, 2, 10, 0, 5), 'Today 00:05'],
  [toIso(2026, 2, 9, 23, 59), 'Yesterday 23:59'],
  [toIso(2026, 0, 8, 9, 0), '8 Jan 09:00'],
  [toIso(2025, 2, 10, 9, 0), '10 Mar 2025 09:00']
])('%s is shown as %s', (startedAt, expected) => {
  expect(formatLogDate(startedAt, NOW.getTime())).toBe(expected);
});

test('a log without a name is titled by its time', () => {
  expect(getLogTitle({ name: null, startedAt: NOW.toISOString() })).toBe(
    'Log at 14:32:07'
  );
});

test('a calibration lists only its known parts', () => {
  expect(
    formatCalibration({
      partNumber: '5G0906259L',
      softwareVersion: null,
      verificationNumber: '7F42',
      fileName: null
    })
  ).toBe('5G0906259L · 7F42');
});

test('logs are grouped at local midnight', () => {
  const [noon, midnight, dayBefore] = [
    toIso(2026, 2, 10, 12),
    toIso(2026, 2, 10),
    toIso(2026, 2, 9, 23, 59, 59)
  ].map(startedAt => ({ startedAt }));

  expect(groupLogsByDay([noon, midnight, dayBefore])).toEqual([
    toIso(2026, 2, 10),
    noon,
    midnight,
    toIso(2026, 2, 9),
    dayBefore
  ]);
});
