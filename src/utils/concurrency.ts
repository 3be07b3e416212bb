/** Returns a function that runs the tasks passed to it one at a time, in order. */
export function createMutex() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return function runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}

/** Calls made while `task` runs share a single further run, and resolve when that run ends. */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const runExclusively = createMutex();
  let nextRun: Promise<void> | null = null;
  return () => {
    nextRun ??= runExclusively(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
