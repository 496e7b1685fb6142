/** Its tasks run in order, whether or not the last one failed. */
export function createTaskQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(task: () => Promise<T>) => {
    const result = last.then(task, task);
    last = result;
    return result;
  };
}
