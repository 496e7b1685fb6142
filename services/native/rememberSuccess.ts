/** Runs `task` once and shares its result. After a failure, it may run again. */
export function rememberSuccess<T>(task: () => Promise<T>) {
  let result: Promise<T> | undefined;
  return () =>
    (result ??= task().catch(error => {
      result = undefined;
      throw error;
    }));
}
