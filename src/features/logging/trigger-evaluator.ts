import type { Sample } from '../sampling/sampling.types';
import { compileTrigger } from '../trigger/trigger';

/** Evaluates an equation on samples, and compiles it again only when it or the PIDs change. */
export function createTriggerEvaluator(): (
  equation: string,
  sample: Sample
) => boolean {
  let compiled: {
    equation: string;
    pids: Sample['pids'];
    isMet: (values: Float64Array) => boolean;
  } | null = null;

  return (equation, { pids, values }) => {
    if (compiled?.equation !== equation || compiled.pids !== pids) {
      compiled = { equation, pids, isMet: compileTrigger(equation, pids) };
    }

    return compiled.isMet(values);
  };
}
