import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useConnection } from '../../connection/connection.context';
import { isLinkLive } from '../../connection/connection.types';
import { useSampleSource } from '../../sampling/sampling.context';
import { createTriggerEvaluator } from '../trigger-evaluator';

/** The value of `equation` on the latest sample. Null while no samples arrive. */
export function useTriggerPreview(equation: string): boolean | null {
  const samples = useSampleSource();
  const isLive = useStore(useConnection().store, isLinkLive);
  const [preview, setPreview] = useState<{
    equation: string;
    isMet: boolean;
  } | null>(null);

  useEffect(() => {
    const evaluateTrigger = createTriggerEvaluator();
    let wasMet: boolean | null = null;

    return samples.onSample(sample => {
      const isMet = evaluateTrigger(equation, sample);

      if (isMet !== wasMet) {
        wasMet = isMet;
        setPreview({ equation, isMet });
      }
    });
  }, [samples, equation]);

  return isLive && preview?.equation === equation ? preview.isMet : null;
}
