type Task = () => Promise<void>;

/** Returns a function that runs tasks one at a time, in order. A failure does not stop later tasks. */
export function createTaskQueue(): (task: Task) => Promise<void> {
  let lastResult = Promise.resolve();
  return (task) => {
    lastResult = lastResult.then(task, task);
    return lastResult;
  };
}
