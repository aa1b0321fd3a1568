export class TimeoutError extends Error {
  override name = 'TimeoutError';
}

/** Settles like promise, or rejects with TimeoutError. The native call itself keeps running. */
export function rejectAfterTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  operationName: string,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new TimeoutError(`${operationName} did not settle within ${timeoutMs} ms`));
    }, timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
