import { act, screen } from '@testing-library/react-native';

import type { AppServices } from '../../src/services/appServices';
import { flushPendingWork, pressControl, renderApp, type RenderOptions } from '../renderApp';

/** Photo clean-up, the entitlement cache and the reload of members: none can fail a user's action. */
const BACKGROUND_CALL_PATTERN =
  /^(listPhotoFileNames|deletePhoto|setItem entitlement)|SELECT photo_file_name|players\.id IN \(\?/;

const METHOD_NAMES_BY_SERVICE = {
  sqlDatabase: ['selectRows', 'executeBatch'],
  keyValueStorage: ['getItem', 'setItem'],
  fileStorage: ['downloadText', 'getFreeBytes', 'importPhoto', 'listPhotoFileNames', 'deletePhoto'],
};

type Interceptor = (signature: string) => void | Promise<void>;

interface FailureOptions {
  /** Performs the action for the first time. */
  start: () => Promise<unknown>;
  /** The text that must be on screen after each failure of a foreground call. */
  explanation: string | RegExp;
  /** Repeats the action. The default presses "Try again". */
  retry?: () => Promise<unknown>;
  /** For an action that takes several turns of the event loop. */
  isFinished?: () => boolean;
  /** Matches further background calls of this action. */
  cleanUpPattern?: RegExp;
}

/** The method's name and its SQL, key or URI. */
function getSignature(methodName: string, argument: unknown = '') {
  const subject = Array.isArray(argument) ? argument.map(({ sql }) => sql).join(';') : argument;
  return `${methodName} ${subject}`;
}

/** Awaits interceptor before every storage call, so that it can fail or delay the call. */
function interceptStorage(services: AppServices, interceptor: Interceptor) {
  for (const [serviceName, methodNames] of Object.entries(METHOD_NAMES_BY_SERVICE)) {
    const service = { ...services[serviceName] };
    for (const methodName of methodNames) {
      const method = service[methodName];
      service[methodName] = async (...parameters: unknown[]) => {
        await interceptor(getSignature(methodName, parameters[0]));
        return method(...parameters);
      };
    }
    services[serviceName] = service;
  }
}

export function createStorageFaults() {
  let interceptor: Interceptor = () => undefined;

  /** Fails the calls that match pattern until the returned function is called. */
  function failCalls(pattern: RegExp) {
    interceptor = (signature) => {
      if (pattern.test(signature)) {
        throw new Error(`Injected failure of ${signature}`);
      }
    };
    return () => void (interceptor = () => undefined);
  }

  /** Keeps the calls that match pattern pending until resume() or fail(). */
  function suspendCalls(pattern: RegExp) {
    let settle: (error?: Error) => void;
    const settled = new Promise<void>((resolve, reject) => {
      settle = (error) => (error ? reject(error) : resolve());
    });
    interceptor = (signature) => (pattern.test(signature) ? settled : undefined);

    async function settleCalls(error?: Error) {
      interceptor = () => undefined;
      await act(async () => settle(error));
      await flushPendingWork();
    }
    return { resume: () => settleCalls(), fail: () => settleCalls(new Error('Injected failure')) };
  }

  /**
   * Runs attempt, failing its first foreground call and all its background calls that are not in
   * failedSignatures, and adds them to that set. Returns whether a foreground call failed.
   */
  async function runFailingAttempt(
    attempt: () => Promise<unknown>,
    failedSignatures: Set<string>,
    { isFinished = () => true, cleanUpPattern }: FailureOptions,
  ) {
    let hasForegroundFailure = false;
    function failCall(signature: string) {
      failedSignatures.add(signature);
      throw new Error(`Injected failure of ${signature}`);
    }
    interceptor = (signature) => {
      if (failedSignatures.has(signature)) {
        return;
      }
      if (BACKGROUND_CALL_PATTERN.test(signature) || cleanUpPattern?.test(signature)) {
        failCall(signature);
      } else if (!hasForegroundFailure) {
        hasForegroundFailure = true;
        failCall(signature);
      }
    };

    await attempt();
    do {
      await flushPendingWork();
    } while (!isFinished());
    return hasForegroundFailure;
  }

  /** Fails each distinct storage call of an action once, and retries until the action succeeds. */
  async function failEachCallInTurn(options: FailureOptions) {
    const { start, explanation, retry = () => pressControl('Try again') } = options;
    const failedSignatures = new Set<string>();

    let hasFailed = await runFailingAttempt(start, failedSignatures, options);
    while (hasFailed) {
      expect(await screen.findByText(explanation)).toBeOnTheScreen();
      hasFailed = await runFailingAttempt(retry, failedSignatures, options);
    }

    interceptor = () => undefined;
    expect(failedSignatures.size).toBeGreaterThan(0);
  }

  return {
    install: (services: AppServices) =>
      interceptStorage(services, (signature) => interceptor(signature)),
    failCalls,
    suspendCalls,
    failEachCallInTurn,
  };
}

/** Like renderApp, on storage whose calls `faults` can fail or suspend. */
export async function renderAppWithFaults(
  options: Omit<RenderOptions, 'beforeLaunch'> = {},
  faults = createStorageFaults(),
) {
  const app = await renderApp({
    ...options,
    beforeLaunch: ({ services }) => faults.install(services),
  });
  return { ...app, faults };
}
