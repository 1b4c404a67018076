/**
 * Returns a function that runs asynchronous tasks one at a time, in call order.
 * A rejected task does not stop the following ones.
 */
export function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();

  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}
