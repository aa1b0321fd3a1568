import { act } from '@testing-library/react-native';

import type { AppServices } from '../../src/services/appServices';
import { flushPendingWork, renderApp, type RenderOptions } from '../renderApp';

const METHOD_NAMES_BY_SERVICE = {
  sqlDatabase: ['selectRows', 'executeBatch'],
  keyValueStorage: ['getItem', 'setItem'],
  fileStorage: ['downloadText', 'getFreeBytes', 'importPhoto', 'listPhotoFileNames', 'deletePhoto'],
};

type Interceptor = (signature: string) => void | Promise<void>;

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
  let interceptor: Interceptor | null = null;

  function setInterceptor(nextInterceptor: Interceptor) {
    interceptor = nextInterceptor;
  }

  function clearFaults() {
    interceptor = null;
  }

  /** Fails the calls that match pattern until the returned function is called. */
  function failCalls(pattern: RegExp) {
    setInterceptor((signature) => {
      if (pattern.test(signature)) {
        throw new Error(`Injected failure of ${signature}`);
      }
    });
    return clearFaults;
  }

  /** Keeps the calls that match pattern pending until resume() or fail(). */
  function suspendCalls(pattern: RegExp) {
    let settleSuspension: (error?: Error) => void;
    const suspension = new Promise<void>((resolve, reject) => {
      settleSuspension = (error) => (error ? reject(error) : resolve());
    });
    setInterceptor((signature) => (pattern.test(signature) ? suspension : undefined));

    async function settleCalls(error?: Error) {
      clearFaults();
      await act(async () => settleSuspension(error));
      await flushPendingWork();
    }
    return { resume: () => settleCalls(), fail: () => settleCalls(new Error('Injected failure')) };
  }

  return {
    install: (services: AppServices) =>
      interceptStorage(services, (signature) => interceptor?.(signature)),
    setInterceptor,
    clearFaults,
    failCalls,
    suspendCalls,
  };
}

export type StorageFaults = ReturnType<typeof createStorageFaults>;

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
