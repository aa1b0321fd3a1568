/** Runs an entry point. A failure prints its message without a stack trace and exits with 1. */
export function runEntryPoint(runTask: () => Promise<void> | void): void {
  Promise.resolve()
    .then(runTask)
    .catch((error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exitCode = 1;
    });
}
