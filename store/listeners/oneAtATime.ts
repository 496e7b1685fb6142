/**
 * Wraps a job that reads the latest state as it starts. Requests made before a
 * run begins share that run, and runs never overlap. The job must not reject.
 */
export function oneAtATime(job: () => Promise<void>) {
  let last = Promise.resolve();
  let isQueued = false;
  return () => {
    if (!isQueued) {
      isQueued = true;
      last = last.then(() => {
        isQueued = false;
        return job();
      });
    }
    return last;
  };
}
