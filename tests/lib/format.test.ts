import {
  formatCount,
  formatDuration,
  formatQuantity,
  formatReading
} from '../../src/lib/format';

it('formats an unread value as a dash', () => {
  expect(formatReading(NaN, 1)).toBe('—');
});

it('drops the sign of a value that rounds to zero', () => {
  expect(formatReading(-0.01, 1)).toBe('0.0');
});

it('groups thousands in the integer part only', () => {
  expect(formatQuantity(-1234567.1234, 4, 'rpm')).toBe('-1,234,567.1234 rpm');
});

it('puts no space before a degree sign', () => {
  expect(formatQuantity(-3.4, 1, '°')).toBe('-3.4°');
});

it('uses the singular for a count of one', () => {
  expect([1, 2].map(count => formatCount(count, 'row'))).toEqual([
    '1 row',
    '2 rows'
  ]);
});

it('switches to minutes at 60 seconds', () => {
  expect([9000, 81_100].map(formatDuration)).toEqual(['9.0 s', '1:21 min']);
});
