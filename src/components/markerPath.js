/**
 * Returns a test that accepts a screen position once per grid cell, and none outside `size`. Drawing
 * only the accepted markers bounds the cost by the view's area, whatever the number of points.
 */
export function createCellFilter(size, cellSizeDp) {
  // One extra cell on each side keeps the markers that are only partly in view.
  const columnCount = Math.ceil(size.width / cellSizeDp) + 2;
  const rowCount = Math.ceil(size.height / cellSizeDp) + 2;
  const occupiedCells = new Uint8Array(columnCount * rowCount);
  return function claimCell(xDp, yDp) {
    const column = Math.floor(xDp / cellSizeDp) + 1;
    const row = Math.floor(yDp / cellSizeDp) + 1;
    const cellIndex = row * columnCount + column;
    const isInside = column >= 0 && column < columnCount && row >= 0 && row < rowCount;
    if (!isInside || occupiedCells[cellIndex]) {
      return false;
    }
    occupiedCells[cellIndex] = 1;
    return true;
  };
}

const roundToHundredths = value => Math.round(value * 100) / 100;

/** Returns one SVG path with a circle at each { xDp, yDp }: an element each would be a native view. */
export function buildCirclesPath(screenPoints, radiusDp) {
  const arc = `a${radiusDp} ${radiusDp} 0 1 0 `;
  const circle = `${arc}${2 * radiusDp} 0${arc}${-2 * radiusDp} 0`;
  return screenPoints
    .map(
      ({ xDp, yDp }) => `M${roundToHundredths(xDp - radiusDp)} ${roundToHundredths(yDp)}${circle}`,
    )
    .join('');
}

/** Returns the four arms of a crosshair that leaves `innerDp` around its center open. */
export function buildCrosshairPath({ xDp, yDp }, innerDp, outerDp) {
  const lengthDp = outerDp - innerDp;
  return [
    `M${xDp - outerDp} ${yDp}h${lengthDp}`,
    `M${xDp + innerDp} ${yDp}h${lengthDp}`,
    `M${xDp} ${yDp - outerDp}v${lengthDp}`,
    `M${xDp} ${yDp + innerDp}v${lengthDp}`,
  ].join('');
}
