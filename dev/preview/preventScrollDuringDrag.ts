/** On a phone an active pan gesture stops the bench from scrolling, but a browser cancels the pan. */
export function preventScrollDuringDrag(): void {
  document.addEventListener(
    'touchmove',
    (event) => {
      const shirt = document.querySelector('[data-testid="dragged-shirt"]');
      if (event.cancelable && shirt && getComputedStyle(shirt).opacity === '1') {
        event.preventDefault();
      }
    },
    { passive: false },
  );
}
