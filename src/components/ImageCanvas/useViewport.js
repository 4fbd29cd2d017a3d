import { useCallback, useMemo, useState } from 'react';
import { computeCanvasLayout } from './canvasLayout';
import { FITTED_CAMERA, applyPinch, computeViewport } from './viewport';

/** Returns `value`, or while `isFrozen` the last value that it had before. */
export function useFrozenValue(value, isFrozen) {
  const [frozenValue, setFrozenValue] = useState(value);
  if (!isFrozen && frozenValue !== value) {
    setFrozenValue(value);
  }
  return isFrozen ? frozenValue : value;
}

export function useViewport(canvasSize, { width, height }, marginDp) {
  const [camera, setCamera] = useState(FITTED_CAMERA);
  const contentSize = useMemo(() => ({ width, height }), [width, height]);
  const { fitArea, buttonDirection, hasHint } = useMemo(
    () => computeCanvasLayout(canvasSize, contentSize, marginDp),
    [canvasSize, contentSize, marginDp],
  );
  const viewport = useMemo(
    () => computeViewport(camera, fitArea, contentSize),
    [camera, fitArea, contentSize],
  );
  return {
    viewport,
    buttonDirection,
    hasHint,
    pinchCamera: pinch => setCamera(previous => applyPinch(previous, pinch, fitArea, contentSize)),
    resetCamera: useCallback(() => setCamera(FITTED_CAMERA), []),
  };
}
