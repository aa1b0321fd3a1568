import { notifyManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// The preset's mock wraps the same host element in a class, which doubles the elements to render.
jest.mock('react-native/Libraries/Text/Text', () => ({ __esModule: true, default: 'Text' }));

// Jest draws nothing, and the library's class components would take a fifth of each render.
jest.mock('react-native-svg', () => {
  const elementNames =
    'Circle ClipPath Defs Ellipse G Line LinearGradient Path Polygon Polyline RadialGradient Rect Stop Svg SvgXml';
  const hostElements = Object.fromEntries(elementNames.split(' ').map((name) => [name, name]));
  return { __esModule: true, default: hostElements.Svg, ...hostElements };
});

// React Native's own mock never calls onShow or onDismiss, as iOS does.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useRef } = jest.requireActual('react');
  function Modal(props) {
    const wasVisibleRef = useRef(false);
    useEffect(() => {
      if (wasVisibleRef.current && !props.visible) {
        props.onDismiss?.();
      }
      if (!wasVisibleRef.current && props.visible) {
        props.onShow?.();
      }
      wasVisibleRef.current = props.visible;
    });
    return props.visible ? createElement('Modal', props) : null;
  }
  return { __esModule: true, default: Modal };
});

// Jest has no layout engine, so lists are given a viewport and a row size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 1400 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 1400 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 64, height: 64 }),
}));

// FlashList adds the rows of its draw distance from a timer, which would race with assertions.
jest.mock('@shopify/flash-list/dist/native/config/PlatformHelper', () => {
  const { PlatformConfig } = jest.requireActual(
    '@shopify/flash-list/dist/native/config/PlatformHelper',
  );
  return { PlatformConfig: { ...PlatformConfig, defaultDrawDistance: 0 } };
});

// Lists and TapBlocker update from timers of their own, which no test can wrap in act().
const TIMER_COMPONENT_PATTERN = /VirtualizedList|FlashList|ViewHolder|TapBlocker/;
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
