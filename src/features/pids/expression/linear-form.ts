import { RAW_VALUE_VARIABLE } from './expression-variables';
import type { ExpressionNode } from './parse-expression';

/** `x * scale + offset`. A scale of 0 is a constant. */
export interface LinearForm {
  scale: number;
  offset: number;
}

/** Returns null unless `node` is linear in the raw value and uses nothing else. */
export function findLinearForm(node: ExpressionNode): LinearForm | null {
  switch (node.kind) {
    case 'number':
      return { scale: 0, offset: node.value };
    case 'variable':
      return node.name === RAW_VALUE_VARIABLE ? { scale: 1, offset: 0 } : null;
    case 'unary': {
      const operand = findLinearForm(node.operand);

      if (operand?.scale === 0) {
        return { scale: 0, offset: node.apply(operand.offset) };
      }

      return operand && ['+', '-'].includes(node.operator)
        ? mapCoefficients(operand, node.apply)
        : null;
    }
    case 'binary': {
      const left = findLinearForm(node.left);
      const right = findLinearForm(node.right);

      return left && right && combineForms(node, left, right);
    }
  }
}

function combineForms(
  { operator, apply }: Extract<ExpressionNode, { kind: 'binary' }>,
  left: LinearForm,
  right: LinearForm
): LinearForm | null {
  if (left.scale === 0 && right.scale === 0) {
    return { scale: 0, offset: apply(left.offset, right.offset) };
  }

  if (operator === '+' || operator === '-') {
    return {
      scale: apply(left.scale, right.scale),
      offset: apply(left.offset, right.offset)
    };
  }

  if (right.scale === 0 && (operator === '*' || operator === '/')) {
    return mapCoefficients(left, value => apply(value, right.offset));
  }

  return left.scale === 0 && operator === '*'
    ? mapCoefficients(right, value => left.offset * value)
    : null;
}

function mapCoefficients(
  { scale, offset }: LinearForm,
  transform: (coefficient: number) => number
): LinearForm {
  return { scale: transform(scale), offset: transform(offset) };
}
