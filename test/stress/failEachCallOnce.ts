import { screen } from '@testing-library/react-native';

import { flushPendingWork, pressControl } from '../renderApp';
import type { StorageFaults } from './storageFaults';

/** Calls whose failure shows no message: photo deletion, the entitlement cache, member reloads. */
const BACKGROUND_CALL_PATTERN =
  /^(listPhotoFileNames|deletePhoto|setItem entitlement)|SELECT photo_file_name|players\.id IN \(\?/;

interface FailureOptions {
  runAction: () => Promise<unknown>;
  /** The text that must be on screen after each failure of a foreground call. */
  expectedMessage: string | RegExp;
  /** The default presses "Try again". */
  retryAction?: () => Promise<unknown>;
  /** For an action that takes several turns of the event loop. */
  isFinished?: () => boolean;
  /** Matches this action's background calls, in addition to BACKGROUND_CALL_PATTERN. */
  backgroundCallPattern?: RegExp;
}

/**
 * Runs an action and retries it until it succeeds. Each distinct storage call fails the first time
 * it is made, but at most one foreground call fails in each attempt.
 */
export async function failEachCallOnce(
  faults: StorageFaults,
  {
    runAction,
    expectedMessage,
    retryAction = () => pressControl('Try again'),
    isFinished = () => true,
    backgroundCallPattern,
  }: FailureOptions,
) {
  const failedSignatures = new Set<string>();
  let hasAttemptFailed = false;

  function failNewCall(signature: string) {
    const isForegroundCall =
      !BACKGROUND_CALL_PATTERN.test(signature) && !backgroundCallPattern?.test(signature);
    if (failedSignatures.has(signature) || (isForegroundCall && hasAttemptFailed)) {
      return;
    }
    if (isForegroundCall) {
      hasAttemptFailed = true;
    }
    failedSignatures.add(signature);
    throw new Error(`Injected failure of ${signature}`);
  }

  async function runAttempt(action: () => Promise<unknown>) {
    hasAttemptFailed = false;
    await action();
    do {
      await flushPendingWork();
    } while (!isFinished());
  }

  faults.setInterceptor(failNewCall);
  await runAttempt(runAction);
  while (hasAttemptFailed) {
    await screen.findByText(expectedMessage);
    await runAttempt(retryAction);
  }
  faults.clearFaults();

  expect(failedSignatures.size).toBeGreaterThan(0);
}
