type EnqueueTask = (task: () => Promise<void>) => Promise<void>;

/** Runs tasks one at a time. A rejection reaches only the caller of that task. */
export function createSerialQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
