// Each marker shape at each scanned radius, as index offsets from the centre within a patch.
import { PATCH_SIZE } from './inkPatch';
import { MARKER_SHAPES } from './markerShapes';

// In samples, largest first. Steps stay near one sample, so that a thin outline meets a template.
const BASE_RADII = [9, 7.8, 6.7, 5.7, 4.8, 4, 3.2, 2.5];
const OVERVIEW_RADII = [11.8, 10.6, 9.5, 8.5, 7.6, 6.8, 6.1, 5.5, 5];

// In samples. A larger cross is the crossing of two dashed lines.
const MAX_OVERVIEW_CROSS_RADIUS = 8;

// In samples. Anything smaller is a dot of a dotted line or a bend in a line.
export const MIN_INRADIUS = 1.9;

// Signed distances from the outline, in samples. Ink is required at the rim or the inner depth.
const RIM_DEPTH = -0.3;
const INNER_DEPTH = -1.2;
const OUTER_DEPTH = 1.5;

// The half-width of a cross's strokes before the fit measures it, in samples.
const INITIAL_HALF_WIDTH = 0.9;

// Half of the probes, ordered so that consecutive ones lie far apart and a mismatch shows early.
const PROBE_INDICES = [2, 14, 8, 20, 5, 17, 11, 23, 0, 12, 6, 18];

function createTemplate(shape, radius) {
  const deformation = shape.isCross ? INITIAL_HALF_WIDTH : 0;
  const [rim, inner, outer] = [RIM_DEPTH, INNER_DEPTH, OUTER_DEPTH].map(depth =>
    Int16Array.from(PROBE_INDICES, probeIndex => {
      const { x, y, normalX, normalY, deformationGain } = shape.probes[probeIndex];
      const distance = depth + deformation * deformationGain;
      const column = Math.round(radius * x + distance * normalX);
      const row = Math.round(radius * y + distance * normalY);
      return row * PATCH_SIZE + column;
    }),
  );
  return { shape, radius, deformation, rim, inner, outer, probeCount: PROBE_INDICES.length };
}

function createTemplateGroup(radius, maxCrossRadius) {
  const shapes = MARKER_SHAPES.filter(shape =>
    shape.isCross ? radius <= maxCrossRadius : radius * shape.inradius >= MIN_INRADIUS,
  );
  return { radius, templates: shapes.map(shape => createTemplate(shape, radius)) };
}

export const BASE_TEMPLATE_GROUPS = BASE_RADII.map(radius => createTemplateGroup(radius, Infinity));
export const OVERVIEW_TEMPLATE_GROUPS = OVERVIEW_RADII.map(radius =>
  createTemplateGroup(radius, MAX_OVERVIEW_CROSS_RADIUS),
);
