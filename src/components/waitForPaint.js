/** Runs `task` after the next frame. Returns a function that cancels it. */
export function runAfterPaint(task) {
  let timeout;
  const frameRequest = requestAnimationFrame(() => {
    timeout = setTimeout(task, 0);
  });
  return () => {
    cancelAnimationFrame(frameRequest);
    clearTimeout(timeout);
  };
}

/** Resolves after the next frame, so that a busy state is on screen before blocking work starts. */
export function waitForPaint() {
  return new Promise(runAfterPaint);
}
