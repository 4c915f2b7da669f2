import jsep from 'jsep';
import { getErrorMessage, UserError } from '../../../lib/errors';
import { MAX_BRACKET_DEPTH, MAX_EXPRESSION_LENGTH } from '../pid-limits';
import {
  BINARY_OPERATIONS,
  UNARY_OPERATIONS,
  type BinaryOperation,
  type UnaryOperation
} from './operations';

export type ExpressionNode =
  | { kind: 'number'; value: number }
  | { kind: 'variable'; name: string }
  | {
      kind: 'unary';
      operator: string;
      apply: UnaryOperation;
      operand: ExpressionNode;
    }
  | {
      kind: 'binary';
      operator: string;
      apply: BinaryOperation;
      left: ExpressionNode;
      right: ExpressionNode;
    };

// JavaScript reads "^" as XOR, and jsep binds a sign tighter than any binary
// operator. Parsing the exponent with its base makes "-x ^ 2" mean -(x ^ 2).
jsep.removeBinaryOp('^');
jsep.hooks.add('after-token', function parseExponent(token) {
  this.gobbleSpaces();

  if (token.node && this.char === '^') {
    this.index++;
    const exponent =
      this.gobbleToken() || this.throwError('Expected expression after ^');

    token.node = {
      type: 'BinaryExpression',
      operator: '^',
      left: token.node,
      right: exponent
    };
  }
});

// jsep runs the hook above after a number only when a hook has parsed it.
jsep.hooks.add('gobble-token', function parseNumber(token) {
  if (/[\d.]/.test(this.char)) {
    token.node = this.gobbleNumericLiteral();
  }
});

/** Throws a `UserError` when `text` is not arithmetic on numbers and variables. */
export function parseExpression(text: string): ExpressionNode {
  if (text.length > MAX_EXPRESSION_LENGTH) {
    throw new UserError(
      `An expression can have at most ${MAX_EXPRESSION_LENGTH} characters.`
    );
  }

  if (getBracketDepth(text) > MAX_BRACKET_DEPTH) {
    throw new UserError(
      `An expression can have at most ${MAX_BRACKET_DEPTH} nested brackets.`
    );
  }

  return convertNode(parseSyntax(text));
}

function getBracketDepth(text: string): number {
  let depth = 0;
  let maxDepth = 0;

  for (const character of text) {
    if ('(['.includes(character)) {
      maxDepth = Math.max(maxDepth, ++depth);
    } else if (')]'.includes(character)) {
      depth--;
    }
  }

  return maxDepth;
}

function parseSyntax(text: string): jsep.Expression {
  try {
    return jsep(text.toLowerCase());
  } catch (error) {
    throw new UserError(
      `The expression cannot be read: ${getErrorMessage(error)}.`
    );
  }
}

function convertNode(expression: jsep.Expression): ExpressionNode {
  const node = expression as jsep.CoreExpression;

  if (node.type === 'Literal' && Number.isFinite(node.value)) {
    return { kind: 'number', value: Number(node.value) };
  }

  switch (node.type) {
    case 'Identifier':
      return { kind: 'variable', name: node.name };
    case 'UnaryExpression':
      return convertOperation(node.operator, [node.argument]);
    case 'BinaryExpression':
      return convertOperation(node.operator, [node.left, node.right]);
    case 'CallExpression':
      if (node.callee.type === 'Identifier') {
        return convertOperation(String(node.callee.name), node.arguments);
      }
  }

  throw new UserError(
    'An expression joins numbers and variables with + - * / % or ^, as in (m - a) * 0.01.'
  );
}

function convertOperation(
  operator: string,
  operands: jsep.Expression[]
): ExpressionNode {
  const [left, right] = operands.map(convertNode);
  const applyUnary = UNARY_OPERATIONS.get(operator);
  const applyBinary = BINARY_OPERATIONS.get(operator);

  if (applyUnary && operands.length === 1) {
    return { kind: 'unary', operator, apply: applyUnary, operand: left };
  }

  if (applyBinary && operands.length === 2) {
    return { kind: 'binary', operator, apply: applyBinary, left, right };
  }

  throw new UserError(
    applyUnary || applyBinary
      ? `${operator} takes ${applyUnary ? 'one value' : 'two values'}.`
      : `“${operator}” is not supported in an expression.`
  );
}
