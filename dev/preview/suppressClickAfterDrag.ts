/** The distance at which the app's pan gestures activate. */
const DRAG_DISTANCE = 6;

/** A phone cancels a press when a pan gesture activates, but a mouse still reports a click. */
export function suppressClickAfterDrag(): void {
  let start = { x: 0, y: 0 };
  let hasDragged = false;
  const options = { capture: true };

  document.addEventListener(
    'pointerdown',
    ({ x, y }) => {
      start = { x, y };
      hasDragged = false;
    },
    options,
  );
  document.addEventListener(
    'pointermove',
    ({ x, y, buttons }) => {
      hasDragged ||= buttons !== 0 && Math.hypot(x - start.x, y - start.y) > DRAG_DISTANCE;
    },
    options,
  );
  document.addEventListener(
    'click',
    (event) => {
      // detail is 0 for a click from the keyboard.
      if (hasDragged && event.detail > 0) {
        event.stopPropagation();
      }
    },
    options,
  );
}
