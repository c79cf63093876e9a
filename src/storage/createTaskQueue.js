/**
 * @returns {(task: () => Promise<*>) => Promise<*>} A function that runs tasks one at a time, in
 * call order. A rejected task does not stop later ones.
 */
export function createTaskQueue() {
  let lastResult = Promise.resolve();
  return function enqueueTask(task) {
    const runTask = () => task();
    lastResult = lastResult.then(runTask, runTask);
    return lastResult;
  };
}
