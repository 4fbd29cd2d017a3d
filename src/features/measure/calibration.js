// The per-axis mapping between working pixels {px, py} and data values {x, y}.
// An axis is { kind: 'x' | 'y', title, unit, scale: 'linear' | 'log10', p1, v1, p2, v2 }.

/** For each scale, the function that makes it linear and its inverse. */
export const SCALES = {
  linear: { transform: value => value, invert: value => value },
  log10: { transform: Math.log10, invert: exponent => 10 ** exponent },
};

const RANGE_TOLERANCE_PX = 0.5;

/** Returns the coordinate of the working `point` along `axis`. */
export function getAxisPixel(axis, point) {
  return axis.kind === 'x' ? point.px : point.py;
}

/** Returns the conversions for a valid `axis`. A pixel is the coordinate along that axis. */
export function createAxisMapping(axis) {
  const { transform, invert } = SCALES[axis.scale];
  const firstPixel = getAxisPixel(axis, axis.p1);
  const secondPixel = getAxisPixel(axis, axis.p2);
  const pixelSpan = secondPixel - firstPixel;
  const start = transform(axis.v1);
  const span = transform(axis.v2) - start;
  const minPixel = Math.min(firstPixel, secondPixel) - RANGE_TOLERANCE_PX;
  const maxPixel = Math.max(firstPixel, secondPixel) + RANGE_TOLERANCE_PX;
  return {
    toValue: pixel => invert(start + ((pixel - firstPixel) / pixelSpan) * span),
    toPixel: value => firstPixel + ((transform(value) - start) / span) * pixelSpan,
    isOutOfRange: pixel => pixel < minPixel || pixel > maxPixel,
  };
}

/** Converts one working `point` to data values, given valid `axes` = { x, y }. */
export function toDataPoint(axes, { px, py }) {
  return { x: createAxisMapping(axes.x).toValue(px), y: createAxisMapping(axes.y).toValue(py) };
}
