import type { ExpressionNode } from './parse-expression';

export type Evaluator = (values: Float64Array) => number;

/**
 * Builds closures once, so that evaluating a row walks no tree and looks up no
 * name. A variable for which `getValueIndex` returns undefined is unread.
 */
export function compileExpression(
  node: ExpressionNode,
  getValueIndex: (variable: string) => number | undefined
): Evaluator {
  switch (node.kind) {
    case 'number': {
      const { value } = node;

      return () => value;
    }
    case 'variable': {
      const index = getValueIndex(node.name);

      return index === undefined ? () => NaN : values => values[index];
    }
    case 'unary': {
      const { apply } = node;
      const evaluateOperand = compileExpression(node.operand, getValueIndex);

      return values => apply(evaluateOperand(values));
    }
    case 'binary': {
      const { apply } = node;
      const evaluateLeft = compileExpression(node.left, getValueIndex);
      const evaluateRight = compileExpression(node.right, getValueIndex);

      return values => apply(evaluateLeft(values), evaluateRight(values));
    }
  }
}
