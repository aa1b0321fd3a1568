import type { LanguageCode } from '../../src/types/settings';

/**
 * Runs in the page. Changes the language setting without leaving the current screen, which no
 * control can do, so it finds the settings store in React's tree.
 */
export async function switchLanguage(locale: LanguageCode) {
  // One frame renders the texts, and two more apply the layouts that depend on their size.
  const LAYOUT_FRAME_COUNT = 3;
  const [, rootFiber] = Object.entries(document.getElementById('root')).find(([key]) =>
    key.startsWith('__reactContainer'),
  );
  let fiber = rootFiber.stateNode.current;
  while (!fiber.memoizedProps?.value?.settingsStore) {
    fiber = fiber.child;
  }
  fiber.memoizedProps.value.settingsStore.setState(({ settings }) => ({
    settings: { ...settings, locale },
  }));
  for (let frameIndex = 0; frameIndex < LAYOUT_FRAME_COUNT; frameIndex++) {
    await new Promise(requestAnimationFrame);
  }
}
