// Draws figures with exactly known geometry. A layer is { path, color?, strokeWidth?, dash?,
// blurSigma? }, where `path` is SVG path data. Without `strokeWidth` the path is filled.
import { decodeBitmap } from '../../src/features/device/bitmap';
import { toRadians } from '../../src/features/measure/matrix';

// As wide as a screenshot, and low so that it is quick to encode.
const PLOT_SIZE = { width: 1000, height: 160 };

// Values of react-native-skia's enums.
const IMAGE_FORMAT_JPEG = 3;
const PAINT_STYLE_STROKE = 1;
const BLUR_STYLE_NORMAL = 0;

export const offsetPoint = ({ px, py }, distancePx, angleDeg) => ({
  px: px + distancePx * Math.cos(toRadians(angleDeg)),
  py: py + distancePx * Math.sin(toRadians(angleDeg)),
});

const createPolylinePath = points => `M${points.map(({ px, py }) => `${px} ${py}`).join('L')}`;

const createPolygonPath = (center, radiusPx, anglesDeg) =>
  `${createPolylinePath(anglesDeg.map(angleDeg => offsetPoint(center, radiusPx, angleDeg)))}Z`;

const createDiametersPath = (center, radiusPx, anglesDeg) =>
  anglesDeg
    .map(angleDeg => [-radiusPx, radiusPx].map(end => offsetPoint(center, end, angleDeg)))
    .map(createPolylinePath)
    .join('');

function createCirclePath({ px, py }, radiusPx) {
  const arc = `A${radiusPx} ${radiusPx} 0 1 0`;
  return `M${px - radiusPx} ${py}${arc} ${px + radiusPx} ${py}${arc} ${px - radiusPx} ${py}Z`;
}

const MARKER_PATHS = {
  circle: createCirclePath,
  square: (center, radius) => createPolygonPath(center, radius, [45, 135, 225, 315]),
  diamond: (center, radius) => createPolygonPath(center, radius, [0, 90, 180, 270]),
  triangleUp: (center, radius) => createPolygonPath(center, radius, [30, 150, 270]),
  triangleDown: (center, radius) => createPolygonPath(center, radius, [90, 210, 330]),
  triangleRight: (center, radius) => createPolygonPath(center, radius, [0, 120, 240]),
  pentagon: (center, radius) => createPolygonPath(center, radius, [54, 126, 198, 270, 342]),
  star: (center, radius) => createPolygonPath(center, radius, [54, 198, 342, 126, 270]),
  plus: (center, radius) => createDiametersPath(center, radius, [0, 90]),
  cross: (center, radius) => createDiametersPath(center, radius, [45, 135]),
  asterisk: (center, radius) => createDiametersPath(center, radius, [0, 45, 90, 135]),
};

/** `radiusPx` is the distance from `center` to a vertex or to the tip of an arm. */
export function createMarker({ shape = 'circle', center, radiusPx = 7, ...style }) {
  return { path: MARKER_PATHS[shape](center, radiusPx), ...style };
}

export function createPolyline(points, style) {
  return { path: createPolylinePath(points), ...style };
}

/** Returns a straight line through the working point `through`, across the whole figure. */
export function createLine({ through, angleDeg, strokeWidth = 2.5, ...style }) {
  return { path: createDiametersPath(through, PLOT_SIZE.width, [angleDeg]), strokeWidth, ...style };
}

function drawLayer(Skia, canvas, { path, color = 'black', strokeWidth, dash, blurSigma }) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  if (strokeWidth) {
    paint.setStyle(PAINT_STYLE_STROKE);
    paint.setStrokeWidth(strokeWidth);
  }
  if (dash) {
    paint.setPathEffect(Skia.PathEffect.MakeDash(dash));
  }
  if (blurSigma) {
    paint.setMaskFilter(Skia.MaskFilter.MakeBlur(BLUR_STYLE_NORMAL, blurSigma, true));
  }
  canvas.drawPath(Skia.Path.MakeFromSVGString(path), paint);
  paint.dispose();
}

/** Returns the bitmap of `layers`, decoded from a PNG file, or from a JPEG with `jpegQuality`. */
export function drawPlot(Skia, layers, { size = PLOT_SIZE, paper = 'white', jpegQuality } = {}) {
  const surface = Skia.Surface.Make(size.width, size.height);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(paper));
  layers.forEach(layer => drawLayer(Skia, canvas, layer));
  const image = surface.makeImageSnapshot();
  const bytes = jpegQuality
    ? image.encodeToBytes(IMAGE_FORMAT_JPEG, jpegQuality)
    : image.encodeToBytes();
  image.dispose();
  surface.dispose();
  return decodeBitmap(Skia, Skia.Data.fromBytes(bytes));
}
