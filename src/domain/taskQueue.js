/** Returns `enqueueTask(task)`, which runs `task` after every earlier one has settled. */
export function createTaskQueue() {
  let queueTail = Promise.resolve();
  return function enqueueTask(task) {
    const result = queueTail.then(task);
    // The caller receives the rejection through `result`; the queue continues.
    queueTail = result.catch(() => {});
    return result;
  };
}
