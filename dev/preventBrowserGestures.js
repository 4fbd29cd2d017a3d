export const SURFACE_SELECTOR = '[data-testid="canvas-surface"]';

/**
 * Keeps Chromium from acting on a touch of the canvas. It would take the focus from the value field
 * after a tap, and after a quick drag start a fling that swallows the next tap.
 */
export function preventBrowserGestures() {
  function handleTouchStart(event) {
    if (event.cancelable && event.target.closest(SURFACE_SELECTOR)) {
      event.preventDefault();
    }
  }
  window.addEventListener('touchstart', handleTouchStart, { passive: false });
}
