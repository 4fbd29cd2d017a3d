// The one row builder of the readout, the table, the plot, the fits and the export.
import { createAxisMapping } from './calibration';

/** Returns { x, y, isOutOfRange } for each point, stably sorted by x or in drawing order. */
export function buildRows(points, axes, keepDrawingOrder) {
  const xMapping = createAxisMapping(axes.x);
  const yMapping = createAxisMapping(axes.y);
  const rows = points.map(({ px, py }, drawingIndex) => ({
    x: xMapping.toValue(px),
    y: yMapping.toValue(py),
    isOutOfRange: xMapping.isOutOfRange(px) || yMapping.isOutOfRange(py),
    drawingIndex,
  }));
  // The index breaks ties, because Array.prototype.sort is not stable in every Hermes release.
  return keepDrawingOrder
    ? rows
    : rows.sort((first, second) => first.x - second.x || first.drawingIndex - second.drawingIndex);
}

/** Returns two opposite vertices of the bounding box of `points`, or none if it is empty. */
export function computePointBounds(points) {
  const min = { px: Infinity, py: Infinity };
  const max = { px: -Infinity, py: -Infinity };
  for (const { px, py } of points) {
    min.px = Math.min(min.px, px);
    min.py = Math.min(min.py, py);
    max.px = Math.max(max.px, px);
    max.py = Math.max(max.py, py);
  }
  return points.length > 0 ? [min, max] : [];
}

/** Returns { x, y }, each the { min, max } data value over `points` and that axis's anchors. */
export function computeExtents(points, axes) {
  const rows = buildRows(points, axes, true);
  const computeExtent = kind => {
    const values = [axes[kind].v1, axes[kind].v2, ...rows.map(row => row[kind])];
    return { min: Math.min(...values), max: Math.max(...values) };
  };
  return { x: computeExtent('x'), y: computeExtent('y') };
}

/** Returns a column's heading, such as "Time (s)". A blank title is the axis's letter. */
export function formatAxisHeading({ kind, title, unit }) {
  const name = title || kind;
  return unit ? `${name} (${unit})` : name;
}
