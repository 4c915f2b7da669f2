import { ignoreRejection } from './errors';

export type EnqueueTask = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one at a time, in order. A rejected task does not stop the queue. */
export function createTaskQueue(): EnqueueTask {
  let tail: Promise<unknown> = Promise.resolve();

  return task => {
    const result = tail.then(task);
    // The caller receives the rejection through `result`.
    tail = result.catch(ignoreRejection);

    return result;
  };
}
