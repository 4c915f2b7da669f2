import * as fc from 'fast-check';
import {
  createMinMaxPyramid,
  queryExtent
} from '../../../src/features/graph/min-max-pyramid';

test('a range query equals a scan of the values that are not NaN', () => {
  const valueArbitrary = fc.oneof(fc.integer(), fc.constant(NaN));

  fc.assert(
    fc.property(
      fc.array(valueArbitrary, { maxLength: 300, size: 'max' }),
      fc.nat(),
      fc.nat(),
      (values, first, second) => {
        const [startIndex, endIndex] = [first, second]
          .map(index => index % (values.length + 1))
          .sort((a, b) => a - b);
        const numbers = values
          .slice(startIndex, endIndex)
          .filter(value => !Number.isNaN(value));
        const pyramid = createMinMaxPyramid(Float64Array.from(values));

        expect(queryExtent(pyramid, startIndex, endIndex)).toEqual(
          numbers.length === 0
            ? null
            : { min: Math.min(...numbers), max: Math.max(...numbers) }
        );
      }
    ),
    { seed: 1, numRuns: 300 }
  );
});
