jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Each export is a getter that calls require(), which Jest would resolve again on every render.
jest.mock('react-native', () => {
  const exportsByName = {};
  return new Proxy(jest.requireActual('react-native'), {
    get: (reactNative, name) => (exportsByName[name] ??= reactNative[name]),
  });
});

// The preset's mocks wrap the same host elements in a class, which doubles the elements to render.
jest.mock('react-native/Libraries/Text/Text', () => ({ __esModule: true, default: 'Text' }));
jest.mock('react-native/Libraries/Components/View/View', () => ({
  __esModule: true,
  default: 'View',
}));

// The phone's renderer is large, and cannot look up the views of the test renderer.
jest.mock('react-native/Libraries/Renderer/shims/ReactFabric', () => ({
  __esModule: true,
  default: { findHostInstance_DEPRECATED: (view) => view, findNodeHandle: () => null },
}));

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
  return { __esModule: true, default: jest.fn(Modal) };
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
