/** Resolves after the next frame, so that a busy state is on screen before blocking work starts. */
export function waitForPaint() {
  return new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
