/** Runs in the page. Resolves once the DOM has not changed for STABLE_FRAME_COUNT frames. */
export async function waitForStableDom() {
  // onLayout reports a new size one frame after a render, and React renders it in the next.
  const STABLE_FRAME_COUNT = 3;
  let unchangedFrameCount = 0;
  const observer = new MutationObserver(() => {
    unchangedFrameCount = 0;
  });
  observer.observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  while (unchangedFrameCount < STABLE_FRAME_COUNT) {
    await new Promise(requestAnimationFrame);
    unchangedFrameCount++;
  }
  observer.disconnect();
}
