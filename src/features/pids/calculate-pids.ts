import {
  compileExpression,
  type Evaluator
} from './expression/compile-expression';
import { RAW_VALUE_VARIABLE } from './expression/expression-variables';
import { parseExpression } from './expression/parse-expression';
import { sortByDependency } from './pid-dependencies';
import type { PidDefinition } from './pid.types';

/**
 * Returns a function that evaluates every expression of `pids` in place.
 * `values` has one entry per PID. Pass each row once: the raw value of a PID
 * with an expression is overwritten by its result.
 */
export function createPidCalculator(
  pids: readonly PidDefinition[]
): (values: Float64Array) => void {
  const indexByVariable = new Map(
    pids.map((pid, index) => [pid.variable, index])
  );
  const sortedPids = new Set(sortByDependency(pids));
  const unresolvedIndexes = pids.flatMap((pid, index) =>
    sortedPids.has(pid) ? [] : [index]
  );
  const resultIndexes: number[] = [];
  const evaluators: Evaluator[] = [];

  for (const pid of sortedPids) {
    if (pid.expression !== null) {
      const ownIndex = pids.indexOf(pid);

      resultIndexes.push(ownIndex);
      evaluators.push(
        compileExpression(parseExpression(pid.expression), variable =>
          variable === RAW_VALUE_VARIABLE && pid.mode !== 'calculated'
            ? ownIndex
            : indexByVariable.get(variable)
        )
      );
    }
  }

  return values => {
    for (let step = 0; step < unresolvedIndexes.length; step++) {
      values[unresolvedIndexes[step]] = NaN;
    }

    for (let step = 0; step < evaluators.length; step++) {
      const result = evaluators[step](values);
      values[resultIndexes[step]] = Number.isFinite(result) ? result : NaN;
    }
  };
}
