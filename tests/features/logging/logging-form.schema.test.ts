import {
  createLoggingFormSchema,
  createLoggingFormValues,
  describeStMin
} from '../../../src/features/logging/logging-form.schema';

const CONFIG = {
  equation: '',
  stopMode: 'manual',
  stopDelayMs: 1500,
  intervalMs: 40,
  preRollRows: 25,
  stMinByte: 0x05
};

const parseForm = changes =>
  createLoggingFormSchema([]).safeParse({
    ...createLoggingFormValues(CONFIG),
    ...changes
  });

it('returns the stored configuration from an untouched form', () => {
  expect(parseForm({}).data).toEqual(CONFIG);
});

it('accepts exactly the STmin bytes 00 to 7F and F1 to F9', () => {
  const bytes = Array.from({ length: 256 }, (_, byte) => byte);

  expect(
    bytes.filter(byte => parseForm({ stMinByte: byte.toString(16) }).success)
  ).toEqual([...bytes.slice(0, 0x80), ...bytes.slice(0xf1, 0xfa)]);
});

it('reads a stop delay with a decimal comma', () => {
  expect(parseForm({ stopDelayMs: '0,5' }).data.stopDelayMs).toBe(500);
});

it.each([
  ['intervalMs', '19', 'Enter a whole number from 20 to 1000.'],
  ['intervalMs', '40.5', 'Enter a whole number from 20 to 1000.'],
  ['preRollRows', '', 'Enter a whole number from 0 to 50.'],
  ['stopDelayMs', '11', 'Enter 0 to 10 seconds.']
])('refuses %s %j', (field, text, message) => {
  expect(parseForm({ [field]: text }).error.issues).toMatchObject([
    { path: [field], message }
  ]);
});

it('says that an STmin above 16 bits is capped', () => {
  expect(describeStMin('42')).toBe(
    '66 ms is beyond the adapter’s limit, so it is sent as 65.535 ms.'
  );
});
