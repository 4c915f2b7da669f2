export type UnaryOperation = (operand: number) => number;
export type BinaryOperation = (left: number, right: number) => number;

/** `NaN ** 0` is 1 in JavaScript, but an unread input must stay unread. */
function raiseToPower(base: number, exponent: number): number {
  return Number.isNaN(base) ? NaN : base ** exponent;
}

export const UNARY_OPERATIONS = new Map<string, UnaryOperation>([
  ['+', operand => operand],
  ['-', operand => -operand],
  ['abs', Math.abs],
  ['sqrt', Math.sqrt],
  ['round', Math.round],
  ['floor', Math.floor],
  ['ceil', Math.ceil],
  ['exp', Math.exp],
  ['ln', Math.log],
  ['log10', Math.log10]
]);

export const BINARY_OPERATIONS = new Map<string, BinaryOperation>([
  ['+', (left, right) => left + right],
  ['-', (left, right) => left - right],
  ['*', (left, right) => left * right],
  ['/', (left, right) => left / right],
  ['%', (left, right) => left % right],
  ['^', raiseToPower],
  ['pow', raiseToPower],
  ['min', Math.min],
  ['max', Math.max]
]);
