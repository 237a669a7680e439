/** Rejects and aborts `signal` if `operation` has not settled after `timeoutMs`. */
export function runWithTimeout<Result>(
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`operation exceeded timeoutMs of ${timeoutMs}`));
      controller.abort();
    }, timeoutMs);
    operation(controller.signal)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
