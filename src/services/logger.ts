export interface Logger {
  /** Records a caught error. operation names what failed, such as "saveSquad". Never throws. */
  logError: (operation: string, error: unknown) => void;
}

function formatError(error: unknown): string {
  if (!(error instanceof Error)) {
    return String(error);
  }
  const summary = `${error.name}: ${error.message}`;
  // Errors from native modules carry a code, and a stack that omits the message.
  const code = 'code' in error ? ` (code ${String(error.code)})` : '';
  const frames = error.stack?.replace(summary, '').trim();
  const cause = 'cause' in error && error.cause ? `Caused by ${formatError(error.cause)}` : '';
  return [summary + code, frames, cause].filter(Boolean).join('\n');
}

/**
 * Writes to the console, which React Native forwards to logcat and to the iOS unified log in every
 * build. Nothing leaves the device.
 */
export const consoleLogger: Logger = {
  logError: (operation, error) =>
    console.error(`[Squadsheet] ${operation} failed: ${formatError(error)}`),
};
