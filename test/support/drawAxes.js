// Draws the axes of a plot at any rotation or perspective. Plot coordinates [u, v] run from 0 to 1
// over the plot area, with the origin at its bottom left.
import { decodeBitmap } from '../../src/features/device/bitmap';
import {
  applyMatrix,
  composeMatrices,
  createRotation,
  createSquareToQuad,
  createTranslation,
} from '../../src/features/measure/matrix';
import { loadSkia } from './loadSkia';

const PICTURE_SIZE = { width: 1000, height: 750 };

/** The vertices of an upright plot area, clockwise from the top left. */
export const UPRIGHT_FRAME = [
  [220.3, 180.6],
  [790.2, 180.6],
  [790.2, 560.4],
  [220.3, 560.4],
];

/** The vertices of a plot area photographed at an angle. */
export const SKEWED_FRAME = [
  [190, 120],
  [850, 170],
  [880, 610],
  [130, 640],
];

const MAJOR_TICK_LENGTH = 0.022;
const MINOR_TICK_LENGTH = 0.011;
const LINEAR_TICK_POSITIONS = [0, 0.2, 0.4, 0.6, 0.8, 1];
const LOG_DECADE_COUNT = 4;

const PALETTES = {
  light: { paper: '#ffffff', panel: '#ebebeb', ink: '#202020', grid: '#c8c8c8' },
  dark: { paper: '#000000', panel: '#141414', ink: '#dfdfdf', grid: '#373737' },
};

/** Returns `UPRIGHT_FRAME` turned clockwise about the centre of the picture. */
export function createRotatedFrame(angleDeg) {
  const { width, height } = PICTURE_SIZE;
  const rotation = composeMatrices(
    createTranslation(-width / 2, -height / 2),
    createRotation(angleDeg),
    createTranslation(width / 2, height / 2),
  );
  return UPRIGHT_FRAME.map(vertex => applyMatrix(rotation, ...vertex));
}

/** Returns the pixel [x, y] of the plot coordinates [u, v]. */
export function locatePlotPoint(frame, [u, v]) {
  return applyMatrix(createSquareToQuad(frame), u, 1 - v);
}

export function listLinearTicks(positions = LINEAR_TICK_POSITIONS) {
  return positions.map(position => ({ position, length: MAJOR_TICK_LENGTH }));
}

/** Returns the ticks of four decades, with the major ones at multiples of 0.25. */
export function listLogTicks() {
  return Array.from({ length: 9 * LOG_DECADE_COUNT + 1 }, (_, index) => ({
    position: (Math.floor(index / 9) + Math.log10((index % 9) + 1)) / LOG_DECADE_COUNT,
    length: index % 9 === 0 ? MAJOR_TICK_LENGTH : MINOR_TICK_LENGTH,
  }));
}

/** Returns `line` and its mirror image, in which the x and y axes are exchanged. */
function listOnBothAxes({ from, to, color }) {
  return [
    { from, to, color },
    { from: [from[1], from[0]], to: [to[1], to[0]], color },
  ];
}

function listAxisLines({ style, ticks, tickDirection, hasGrid }, palette) {
  const gridColor = style === 'panel' ? palette.paper : palette.grid;
  const gridLines = (hasGrid ? ticks : []).map(({ position }) => ({
    from: [position, 0],
    to: [position, 1],
    color: gridColor,
  }));
  const sides = { box: [0, 1], open: [0], panel: [], none: [] }[style].map(v => ({
    from: [0, v],
    to: [1, v],
    color: palette.ink,
  }));
  const tickLines = ticks.map(({ position, length }) => ({
    from: [position, 0],
    to: [position, tickDirection === 'in' ? length : -length],
    color: palette.ink,
  }));
  return [...gridLines, ...sides, ...tickLines].flatMap(listOnBothAxes);
}

/**
 * Resolves to the bytes of a PNG. `style` is 'box', 'open' (an L frame), 'panel' (a shaded area
 * with no axis line) or 'none'. `dataLines` are { from, to, color } in plot coordinates.
 */
export async function drawAxesPng({
  frame = UPRIGHT_FRAME,
  style = 'box',
  ticks = listLinearTicks(),
  tickDirection = 'out',
  hasGrid = false,
  isDark = false,
  strokeWidthPx = 1.5,
  dataLines = [],
}) {
  const Skia = await loadSkia();
  const palette = isDark ? PALETTES.dark : PALETTES.light;
  const surface = Skia.Surface.Make(PICTURE_SIZE.width, PICTURE_SIZE.height);
  const canvas = surface.getCanvas();
  const paint = Skia.Paint();
  canvas.clear(Skia.Color(palette.paper));
  if (style === 'panel') {
    paint.setColor(Skia.Color(palette.panel));
    canvas.save();
    canvas.concat(Skia.Matrix(createSquareToQuad(frame)));
    canvas.drawRect(Skia.XYWHRect(0, 0, 1, 1), paint);
    canvas.restore();
  }
  paint.setStrokeWidth(strokeWidthPx);
  const axisLines = listAxisLines({ style, ticks, tickDirection, hasGrid }, palette);
  for (const { from, to, color } of [...axisLines, ...dataLines]) {
    paint.setColor(Skia.Color(color));
    canvas.drawLine(...locatePlotPoint(frame, from), ...locatePlotPoint(frame, to), paint);
  }
  const image = surface.makeImageSnapshot();
  const bytes = image.encodeToBytes();
  image.dispose();
  surface.dispose();
  return bytes;
}

/** Like `drawAxesPng`, but resolves to a bitmap. */
export async function drawAxes(options) {
  const Skia = await loadSkia();
  return decodeBitmap(Skia, Skia.Data.fromBytes(await drawAxesPng(options)));
}
