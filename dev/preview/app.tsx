import { mountApp } from './mountApp';
import { preventScrollDuringDrag } from './preventScrollDuringDrag';
import { suppressClickAfterDrag } from './suppressClickAfterDrag';

declare global {
  interface Window {
    /** Lets the browser tests restart the app without loading its code again. */
    appLifecycle?: { start: () => Promise<void>; stop: () => void };
  }
}

let abortController = new AbortController();

window.appLifecycle = {
  start() {
    abortController = new AbortController();
    return mountApp(abortController.signal);
  },
  stop: () => abortController.abort(),
};

suppressClickAfterDrag();
preventScrollDuringDrag();
await window.appLifecycle.start();
