import { PATCH_SIZE } from './inkPatch';
import { MARKER_SHAPES } from './markerShapes';

// Fall in contrast (0 to 255) over two samples below which there is only noise.
const MIN_EDGE_DROP = 7;

/** Returns the index step to the neighbouring sample along a probe's normal, and its length there. */
function createSearchStep({ normalX, normalY, deformationGain }, probeIndex, shape) {
  const isTip = shape.isCross && deformationGain === 0;
  const slant = Math.abs(normalX) - Math.abs(normalY);
  // A diagonal step is too long for thin strokes, so probes on a diagonal side alternate axes.
  const isHorizontal = Math.abs(slant) < 1e-6 ? probeIndex % 2 === 0 : slant > 0;
  const stepX = isTip || isHorizontal ? Math.round(normalX) : 0;
  const stepY = isTip || !isHorizontal ? Math.round(normalY) : 0;
  return { step: (stepY * PATCH_SIZE + stepX) | 0, stepLength: stepX * normalX + stepY * normalY };
}

const SEARCH_STEPS = new Map(
  MARKER_SHAPES.map(shape => [
    shape,
    shape.probes.map((probe, probeIndex) => createSearchStep(probe, probeIndex, shape)),
  ]),
);

/**
 * Returns the ink-to-paper edges within 1.5 samples of the outline's probes. An edge has its
 * `probe`, its subpixel `position` along the probe's normal, the `drop` in contrast across it and
 * the index of the ink inside it. A probe that other ink covers has no edge.
 */
export function findOutlineEdges({ patch, shape, column, row, radius, deformation }) {
  const { contrast } = patch;
  const { probes } = shape;
  const searchSteps = SEARCH_STEPS.get(shape);
  const edges = [];
  for (let probeIndex = 0; probeIndex < probes.length; probeIndex++) {
    const probe = probes[probeIndex];
    const { normalX, normalY } = probe;
    const { step, stepLength } = searchSteps[probeIndex];
    const bulge = deformation * probe.deformationGain;
    const x = (column + radius * probe.x + bulge * normalX + 0.5) | 0;
    const y = (row + radius * probe.y + bulge * normalY + 0.5) | 0;

    let index = y * PATCH_SIZE + x;
    let shift = 0;
    let innerDrop = contrast[index - 2 * step] - contrast[index];
    let drop = contrast[index - step] - contrast[index + step];
    let outerDrop = contrast[index] - contrast[index + 2 * step];
    if (innerDrop > drop || outerDrop > drop) {
      shift = outerDrop >= innerDrop ? 1 : -1;
      index += shift * step;
      innerDrop = contrast[index - 2 * step] - contrast[index];
      drop = contrast[index - step] - contrast[index + step];
      outerDrop = contrast[index] - contrast[index + 2 * step];
    }

    if (drop >= MIN_EDGE_DROP && drop >= innerDrop && drop >= outerDrop) {
      // The vertex of the parabola through the three drops. A rise belongs to another edge.
      const inner = innerDrop > 0 ? innerDrop : 0;
      const outer = outerDrop > 0 ? outerDrop : 0;
      shift += (outer - inner) / (2 * (2 * drop - inner - outer) || 1);
      const rimIndex = index - step;
      edges.push({
        probe,
        position: x * normalX + y * normalY + shift * stepLength,
        drop,
        inkIndex: contrast[rimIndex - step] > contrast[rimIndex] ? rimIndex - step : rimIndex,
      });
    }
  }
  return edges;
}
