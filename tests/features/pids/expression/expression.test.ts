import * as fc from 'fast-check';
import { compileExpression } from '../../../../src/features/pids/expression/compile-expression';
import {
  getExpressionVariables,
  renameVariables
} from '../../../../src/features/pids/expression/expression-variables';
import { findLinearForm } from '../../../../src/features/pids/expression/linear-form';
import { parseExpression } from '../../../../src/features/pids/expression/parse-expression';
import { UserError } from '../../../../src/lib/errors';

function evaluateAt(text, x) {
  return compileExpression(parseExpression(text), () => 0)(Float64Array.of(x));
}

/** Pairs of an expression's text and the same arithmetic as a function. */
const { term: arithmetic } = fc.letrec(tie => ({
  term: fc.oneof(
    { maxDepth: 4 },
    fc.constant(['x', x => x]),
    fc.integer({ min: 1, max: 999 }).map(n => [`${n / 8}`, () => n / 8]),
    tie('term').map(([text, apply]) => [`-${text}`, x => -apply(x)]),
    fc
      .tuple(tie('term'), fc.constantFrom(...'+-*/'), tie('term'))
      .map(([[leftText, left], operator, [rightText, right]]) => [
        `(${leftText} ${operator} ${rightText})`,
        x =>
          ({
            '+': left(x) + right(x),
            '-': left(x) - right(x),
            '*': left(x) * right(x),
            '/': left(x) / right(x)
          })[operator]
      ])
  )
}));

describe('evaluation', () => {
  it.each([
    ['1 + x * 2', 7],
    ['10 - x - 2', 5],
    ['12 / x / 2', 2],
    ['2 * x ^ 2', 18],
    ['-x ^ 2', -9],
    ['(-x) ^ 2', 9],
    ['2 ^ x ^ 2', 512],
    ['2 ^ -1', 0.5],
    ['x * 2 ^ 3 + 1', 25],
    ['-2 ^ 2', -4],
    ['X % 2', 1],
    ['1e2 * .5', 50],
    ['max(x, 4) + sqrt(abs(-16))', 8]
  ])('gives %s = %d at x = 3', (text, expected) => {
    expect(evaluateAt(text, 3)).toBe(expected);
  });

  it('agrees with JavaScript arithmetic', () => {
    fc.assert(
      fc.property(arithmetic, fc.nat(65_535), ([text, apply], x) => {
        expect(evaluateAt(text, x)).toBe(apply(x));
      }),
      { seed: 1, numRuns: 500 }
    );
  });
});

describe('refusal', () => {
  it.each([
    ['x +', 'cannot be read'],
    ['(x', 'cannot be read'],
    ['x ^', 'cannot be read'],
    ['x 2', 'joins numbers and variables'],
    ['x.constructor', 'joins numbers and variables'],
    ['"1"', 'joins numbers and variables'],
    ['x ? 1 : 2', 'joins numbers and variables'],
    ['x > 1', '“>” is not supported'],
    ['constructor(x)', '“constructor” is not supported'],
    ['min(x)', 'min takes two values'],
    [`x${' + 1'.repeat(125)}`, '500 characters'],
    [`${'('.repeat(33)}x${')'.repeat(33)}`, '32 nested brackets']
  ])('refuses %s', (text, message) => {
    expect(() => parseExpression(text)).toThrow(message);
  });

  it('accepts an expression at both limits', () => {
    const text = `${'('.repeat(32)}x${')'.repeat(32)}${' + 1'.repeat(108)} +1`;

    expect([text.length, evaluateAt(text, 1)]).toEqual([500, 110]);
  });

  it('either finds the variables that it evaluates or throws a UserError', () => {
    const unit = fc.constantFrom(...'xe1.+-*/^%()[],; "?:_$é', 'abs', 'min');

    fc.assert(
      fc.property(fc.string({ unit, maxLength: 8 }), text => {
        const variables = new Set();

        try {
          compileExpression(parseExpression(text), name => {
            variables.add(name);

            return 0;
          });
        } catch (error) {
          return error instanceof UserError;
        }

        expect(getExpressionVariables(text)).toEqual([...variables]);
      }),
      { seed: 1, numRuns: 5000 }
    );
  });
});

describe('variables', () => {
  it('tells variables from exponents and function names', () => {
    expect(getExpressionVariables('1e3 * E + abs (min) + e')).toEqual([
      'e',
      'min'
    ]);
  });

  it('swaps whole names in one pass', () => {
    const newNames = new Map([
      ['a', 'e'],
      ['e', 'a']
    ]);

    expect(renameVariables('A+abs(ab)-e*1e3', newNames)).toBe(
      'e+abs(ab)-a*1e3'
    );
  });
});

describe('linear form', () => {
  const findForm = text => findLinearForm(parseExpression(text));

  it.each([
    ['100 - x / 4', -0.25, 100],
    ['(x - 128) / 2', 0.5, -64],
    ['-(2 * x + 1)', -2, -1],
    ['x / 2 ^ 3 + 1', 0.125, 1],
    ['(4 * x - 8) / (2 - 0 * x)', 2, -4]
  ])('reads %s as scale %d and offset %d', (text, scale, offset) => {
    expect(findForm(text)).toEqual({ scale, offset });
  });

  it.each(['x * x', '1 / x', 'x ^ 2', 'abs(x)', 'x % 16', 'x - m'])(
    'finds none in %s',
    text => {
      expect(findForm(text)).toBeNull();
    }
  );

  it('keeps the value of the expression', () => {
    fc.assert(
      fc.property(arithmetic, fc.nat(65_535), ([text, apply], x) => {
        const form = findForm(text);
        const expected = apply(x);

        fc.pre(form !== null && Number.isFinite(expected));

        expect(Math.abs(x * form.scale + form.offset - expected)).toBeLessThan(
          1e-9 * Math.max(1, Math.abs(expected))
        );
      }),
      { seed: 1, numRuns: 500 }
    );
  });
});
