import * as fc from 'fast-check';
import { createPidDecoder } from '../../../src/features/pids/decode-pid';
import { toBytes } from '../../support/hex';
import { createPidDefinition } from '../../support/pid-factory';

/** Decodes `hex` behind one byte of padding, so that the offset matters. */
function decodeHex(hex, overrides) {
  const bytes = toBytes(`AA${hex}`);
  const pid = createPidDefinition({ byteLength: hex.length / 2, ...overrides });

  return createPidDecoder(pid)(new DataView(bytes.buffer), 1);
}

it.each([
  ['FF38', { signed: true }, -200],
  ['FF38', {}, 65_336],
  ['38FF', { signed: true, byteOrder: 'little' }, -200],
  ['FFFFFFFF', {}, 4_294_967_295],
  ['80', { scale: 0.75, offset: -48 }, 48],
  ['0000FA43', { valueType: 'float32', byteOrder: 'little' }, 500],
  ['43FA0000', { valueType: 'float32', scale: 2 }, 1000]
])('decodes %s with %j as %d', (hex, overrides, expected) => {
  expect(decodeHex(hex, overrides)).toBe(expected);
});

it.each(['7F800000', '7FC00000'])('reads the float %s as unread', hex => {
  expect(decodeHex(hex, { valueType: 'float32' })).toBeNaN();
});

it('leaves the raw value of a PID with an expression unscaled', () => {
  expect(decodeHex('0010', { scale: 3, expression: 'x * x' })).toBe(16);
});

it('agrees with Buffer for every length, sign and byte order', () => {
  fc.assert(
    fc.property(
      fc.uint8Array({ minLength: 1, maxLength: 4 }),
      fc.boolean(),
      fc.constantFrom('big', 'little'),
      (bytes, signed, byteOrder) => {
        const buffer = Buffer.from(bytes);
        const method = `read${signed ? '' : 'U'}Int${byteOrder === 'big' ? 'BE' : 'LE'}`;

        expect(decodeHex(buffer.toString('hex'), { signed, byteOrder })).toBe(
          buffer[method](0, bytes.length)
        );
      }
    ),
    { seed: 1, numRuns: 500 }
  );
});
