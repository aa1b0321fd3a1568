import { notifyManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

// Lists, TapBlocker and the end of a modal's transition update from timers of their own, which no
// test can wrap in act().
const TIMER_COMPONENT_PATTERN =
  /VirtualizedList|FlashList|ViewHolder|TapBlocker|ScreenKeyboardAvoidingView/;
const logError = console.error;
console.error = (message, ...details) => {
  const isTimerWarning =
    /not wrapped in act/.test(message) && TIMER_COMPONENT_PATTERN.test(details[0]);
  if (!isTimerWarning) {
    logError(message, ...details);
  }
};

// By default, query results are delivered by a timer, which can fire between two act() scopes.
notifyManager.setScheduler(queueMicrotask);

// React captures a stack trace for each element that it creates, and Jest raises the limit to 100.
// Parallel workers keep only the top frames. A single file runs without one, and keeps more.
const isWorkerProcess = process.connected === true;
Error.stackTraceLimit = isWorkerProcess ? 2 : 20;

// The preset's jest.fn() records each call, and React reads the time for every component it renders.
performance.now = Date.now;

// The preset's window is as wide as a tablet's.
Dimensions.set({ window: { ...Dimensions.get('window'), width: 390, height: 844 } });

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

// Hermes lacks these, so a use of one must fail here as it would on a phone.
for (const name of [
  'PluralRules',
  'DisplayNames',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
]) {
  delete Intl[name];
}
