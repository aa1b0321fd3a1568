interface Signal {
  emit: () => void;
  /** Resolves to true once emit has been called, or to false after timeoutMs. */
  wait: (timeoutMs: number) => Promise<boolean>;
}

/** An event that happens once and can be awaited before or after it. */
export function createSignal(): Signal {
  let resolveEmission: () => void;
  const emission = new Promise<void>((resolve) => {
    resolveEmission = resolve;
  });
  return {
    emit: () => resolveEmission(),
    wait: (timeoutMs) =>
      new Promise((resolve) => {
        const timer = setTimeout(() => resolve(false), timeoutMs);
        void emission.then(() => {
          clearTimeout(timer);
          resolve(true);
        });
      }),
  };
}
