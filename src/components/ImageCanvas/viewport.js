// Zoom and pan arithmetic. Content points {cx, cy} are pixels of the displayed image, and screen
// points {xDp, yDp} are relative to the canvas.
//
// A camera { zoom, center } is the zoom relative to the fitted image and the content point at the
// middle of the fit area, so it survives a change of the canvas's size. A viewport
// { scale, offsetXDp, offsetYDp } is the resulting mapping from content to screen.

const MIN_ZOOM = 1;
const MAX_DP_PER_PIXEL = 24;

export const FITTED_CAMERA = { zoom: MIN_ZOOM, center: null };

export const clampValue = (value, min, max) => Math.min(Math.max(value, min), max);

export function measureScreenDistance(first, second) {
  return Math.hypot(second.xDp - first.xDp, second.yDp - first.yDp);
}

export function measureContentDistance(first, second) {
  return Math.hypot(second.cx - first.cx, second.cy - first.cy);
}

export function clampToContent({ cx, cy }, contentSize) {
  return { cx: clampValue(cx, 0, contentSize.width), cy: clampValue(cy, 0, contentSize.height) };
}

/** `fitArea` is the { x, y, width, height } of the canvas that the whole image fits into. */
export function computeFitScale(fitArea, contentSize) {
  return Math.min(fitArea.width / contentSize.width, fitArea.height / contentSize.height);
}

function getAreaCenter({ x, y, width, height }) {
  return { xDp: x + width / 2, yDp: y + height / 2 };
}

export function computeViewport(camera, fitArea, contentSize) {
  const scale = camera.zoom * computeFitScale(fitArea, contentSize);
  const { cx, cy } = camera.center ?? { cx: contentSize.width / 2, cy: contentSize.height / 2 };
  const { xDp, yDp } = getAreaCenter(fitArea);
  return { scale, offsetXDp: xDp - cx * scale, offsetYDp: yDp - cy * scale };
}

export function toScreenPoint({ scale, offsetXDp, offsetYDp }, cx, cy) {
  return { xDp: cx * scale + offsetXDp, yDp: cy * scale + offsetYDp };
}

export function toContentPoint({ scale, offsetXDp, offsetYDp }, { xDp, yDp }) {
  return { cx: (xDp - offsetXDp) / scale, cy: (yDp - offsetYDp) / scale };
}

function getMidpoint([first, second]) {
  return { xDp: (first.xDp + second.xDp) / 2, yDp: (first.yDp + second.yDp) / 2 };
}

/**
 * Returns the camera after two contacts moved `from` one pair of screen points `to` another. The
 * content under their midpoint stays under it.
 */
export function applyPinch(camera, { from, to }, fitArea, contentSize) {
  const fitScale = computeFitScale(fitArea, contentSize);
  const measureSpread = pair => Math.max(1, measureScreenDistance(...pair));
  const zoom = clampValue(
    (camera.zoom * measureSpread(to)) / measureSpread(from),
    MIN_ZOOM,
    Math.max(MIN_ZOOM, MAX_DP_PER_PIXEL / fitScale),
  );
  const focus = toContentPoint(computeViewport(camera, fitArea, contentSize), getMidpoint(from));
  const midpoint = getMidpoint(to);
  const areaCenter = getAreaCenter(fitArea);
  const center = {
    cx: focus.cx + (areaCenter.xDp - midpoint.xDp) / (zoom * fitScale),
    cy: focus.cy + (areaCenter.yDp - midpoint.yDp) / (zoom * fitScale),
  };
  return { zoom, center: clampToContent(center, contentSize) };
}
