import * as fc from 'fast-check';
import { parseDecimal } from '../../src/lib/decimal';

it('reads any finite number with either decimal mark', () => {
  fc.assert(
    fc.property(
      fc.double({ noNaN: true, noDefaultInfinity: true }),
      fc.constantFrom('.', ','),
      (value, mark) => parseDecimal(String(value).replace('.', mark)) === value
    ),
    { seed: 1 }
  );
});

it.each(['', ' ', '0x10', '1,000.5', '1 000', 'Infinity', '1e999', '5 bar'])(
  'refuses %j',
  text => {
    expect(parseDecimal(text)).toBeNull();
  }
);
