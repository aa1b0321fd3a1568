export interface WriteQueue {
  /** Starts `task` after all earlier tasks have settled, and settles as `task` does. */
  enqueue<T>(task: () => Promise<T>): Promise<T>;
}

export function createWriteQueue(): WriteQueue {
  let tail: Promise<unknown> = Promise.resolve();

  return {
    enqueue(task) {
      const result = tail.then(task);
      // The caller receives the rejection through `result`; later tasks still run.
      tail = result.catch(() => undefined);
      return result;
    },
  };
}
