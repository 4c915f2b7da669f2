import * as fc from 'fast-check';
import {
  compileTrigger,
  describeTrigger,
  getTriggerVariables,
  parseTrigger
} from '../../../src/features/trigger/trigger';

const PIDS = [
  { variable: 'r', name: 'Engine Speed', unit: 'rpm', enabled: true },
  { variable: 'p', name: 'Pedal', unit: '%', enabled: true },
  { variable: 'eth', name: 'Ethanol', unit: '%', enabled: false }
];

const evaluateTrigger = (equation, values) =>
  compileTrigger(equation, PIDS)(Float64Array.from(values));

describe('compileTrigger', () => {
  it.each([
    ['r>5', [false, false, true]],
    ['r<5', [true, false, false]],
    ['r>=5', [false, true, true]],
    ['r<=5', [true, true, false]],
    ['r=5', [false, true, false]],
    ['r!=5', [true, false, true]]
  ])('evaluates %s on 4, 5 and 6', (equation, expected) => {
    expect([4, 5, 6].map(value => evaluateTrigger(equation, [value]))).toEqual(
      expected
    );
  });

  it('needs every term to hold', () => {
    expect(evaluateTrigger('r>1000|p>70', [1500, 60])).toBe(false);
    expect(evaluateTrigger('r>1000|p>70', [1500, 75])).toBe(true);
  });

  it('is always met by an empty equation', () => {
    expect(evaluateTrigger('  ', [NaN, NaN])).toBe(true);
  });

  it.each(['>', '<', '>=', '<=', '=', '!='])(
    'is not met by an unread value with %s',
    operator => {
      expect(evaluateTrigger(`r${operator}5`, [NaN])).toBe(false);
    }
  );

  it('ignores the rounding error of a scaled value', () => {
    expect(evaluateTrigger('r=0.3', [3 * 0.1])).toBe(true);
  });

  it('accepts spaces, upper case, a minus sign and a decimal comma', () => {
    expect(evaluateTrigger(' R < -0,85 ', [-0.86])).toBe(true);
  });

  it('is never met by an invalid equation', () => {
    expect(evaluateTrigger('r>0|x>0', [1, 1])).toBe(false);
  });

  it('agrees with the comparison operators on any integers', () => {
    const comparisons = {
      '>': (a, b) => a > b,
      '<': (a, b) => a < b,
      '>=': (a, b) => a >= b,
      '<=': (a, b) => a <= b,
      '=': (a, b) => a === b,
      '!=': (a, b) => a !== b
    };
    const integer = fc.integer({ min: -9, max: 9 });

    fc.assert(
      fc.property(
        fc.constantFrom(...Object.keys(comparisons)),
        integer,
        integer,
        (operator, value, threshold) => {
          expect(evaluateTrigger(`p${operator}${threshold}`, [0, value])).toBe(
            comparisons[operator](value, threshold)
          );
        }
      ),
      { seed: 1, numRuns: 500 }
    );
  });
});

describe('parseTrigger', () => {
  it.each([
    ['r>1|x>5', '“x>5”: no PID uses the variable x.'],
    ['r>fast', '“r>fast” does not end in a number.'],
    ['r==5', '“r==5” does not end in a number.'],
    ['r>1e999', '“r>1e999” does not end in a number.'],
    ['r>2,500', '“r>2,500”: write 2500 or 2.500.'],
    ['eth>5', '“eth>5”: Ethanol is turned off.'],
    ['r>1||p>2', 'A condition is missing next to “|”.'],
    ['r', '“r” is not a condition.']
  ])('refuses %s', (equation, expectedMessage) => {
    expect(parseTrigger(equation, PIDS).errorMessage).toContain(
      expectedMessage
    );
  });

  it('refuses more than 500 characters', () => {
    expect(parseTrigger(`r>${'1'.repeat(499)}`, PIDS).errorMessage).toContain(
      '500 characters'
    );
  });

  it('returns finite thresholds or a message for any text', () => {
    const equationArbitrary = fc.string({
      unit: fc.constantFrom(...'rpx<>=!|019.,-e \n'),
      maxLength: 12
    });

    fc.assert(
      fc.property(equationArbitrary, equation => {
        const result = parseTrigger(equation, PIDS);

        return result.isValid
          ? result.terms.every(term => Number.isFinite(term.threshold))
          : result.errorMessage !== '';
      }),
      { seed: 1, numRuns: 3000 }
    );
  });
});

it('reads an equation back in words, with units', () => {
  expect(describeTrigger(parseTrigger('r>1000|p>70', PIDS).terms)).toBe(
    'Starts when Engine Speed is above 1000 rpm and Pedal is above 70 %'
  );
});

it('lists the variables of an equation that is invalid', () => {
  expect(getTriggerVariables('R>1|x>|')).toEqual(['r', 'x']);
});
