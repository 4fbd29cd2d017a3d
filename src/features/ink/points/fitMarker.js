import { PATCH_SIZE } from './inkPatch';
const P = (k, v) => +(globalThis.process?.env[k] ?? v);
const TOL = P('TOL', 0.3),
  ROUNDS = [1, 0.5, P('T3', 0.35)],
  DROP = P('DROP', 0.6);

function findEdges(contrast, { shape, column, row, radius, halfWidth }) {
  const edges = [];
  const { probes } = shape;
  for (let i = 0; i < probes.length; i++) {
    const probe = probes[i];
    const { normalX, normalY } = probe;
    const x = (column + radius * probe.x + probe.side * halfWidth * normalX + 0.5) | 0;
    const y = (row + radius * probe.y + probe.side * halfWidth * normalY + 0.5) | 0;
    const horizontal = Math.abs(normalX) > Math.abs(normalY) + (i % 2 ? 1e-6 : -1e-6);
    const step = horizontal ? Math.sign(normalX) : Math.sign(normalY) * PATCH_SIZE;
    const cosine = Math.abs(horizontal ? normalX : normalY);
    let index = y * PATCH_SIZE + x;
    let before = contrast[index - 2 * step] - contrast[index];
    let drop = contrast[index - step] - contrast[index + step];
    let after = contrast[index] - contrast[index + 2 * step];
    let shift = 0;
    if (after > drop && after >= before) {
      shift = 1;
      before = drop;
      drop = after;
      index += step;
      after = contrast[index] - contrast[index + 2 * step];
    } else if (before > drop) {
      shift = -1;
      after = drop;
      drop = before;
      index -= step;
      before = contrast[index - 2 * step] - contrast[index];
    }
    if (drop > 6 && drop >= before && drop >= after) {
      if (before < 0) before = 0;
      if (after < 0) after = 0;
      shift += (after - before) / (2 * (2 * drop - before - after) || 1);
      edges.push({
        probe,
        distance: x * normalX + y * normalY + shift * cosine,
        drop,
        inkIndex:
          contrast[index - 2 * step] > contrast[index - step] ? index - 2 * step : index - step,
      });
    }
  }
  return edges;
}

function refine(fit, edges, tolerance, fullDrop) {
  const { shape, column, row, radius, halfWidth } = fit;
  let xx = 0.1,
    xy = 0,
    yy = 0.1,
    xr = 0,
    yr = 0,
    rr = 0.1,
    ex = 0,
    ey = 0,
    er = 0,
    sw = 0.1,
    se = 0;
  for (let i = 0; i < edges.length; i++) {
    const {
      probe: { normalX, normalY, lever, side },
      distance,
      drop,
    } = edges[i];
    const e = distance - column * normalX - row * normalY - radius * lever - side * halfWidth;
    const u = 1 + (e * e) / (2 * tolerance * tolerance);
    const w = (drop < fullDrop ? (drop / fullDrop) ** 2 : 1) / (u * u);
    const wx = w * normalX,
      wy = w * normalY,
      wr = w * lever;
    xx += wx * normalX;
    xy += wx * normalY;
    yy += wy * normalY;
    xr += wx * lever;
    yr += wy * lever;
    rr += wr * lever;
    ex += wx * e;
    ey += wy * e;
    er += wr * e;
    if (side) {
      sw += w;
      se += w * e;
    }
  }
  if (fit.fixed) rr = 1e9;
  const a = xx - (xr * xr) / rr,
    b = xy - (xr * yr) / rr,
    c = yy - (yr * yr) / rr;
  const p = ex - (xr * er) / rr,
    q = ey - (yr * er) / rr,
    det = a * c - b * b;
  const dx = (c * p - b * q) / det,
    dy = (a * q - b * p) / det;
  return {
    shape,
    fixed: fit.fixed,
    column: column + dx,
    row: row + dy,
    radius: radius + (er - xr * dx - yr * dy) / rr,
    halfWidth: halfWidth + se / sw,
  };
}

export function fitMarker({ contrast }, match) {
  let fit = {
    shape: match.shape,
    fixed: match.fixed,
    column: match.column,
    row: match.row,
    radius: match.radius,
    halfWidth: 0.9,
  };
  let edges, fullDrop;
  for (let i = 0; i < 3; i++) {
    if (i < 2) edges = findEdges(contrast, fit);
    if (edges.length < 8) return null;
    fullDrop = edges.reduce((s, e) => s + e.drop, 0) / edges.length;
    fit = refine(fit, edges, ROUNDS[i], fullDrop);
  }
  let sum = 0;
  fit.inkIndices = [];
  edges.forEach(({ probe: { normalX, normalY, lever, side }, distance, drop, inkIndex }) => {
    const e =
      distance -
      fit.column * normalX -
      fit.row * normalY -
      fit.radius * lever -
      side * fit.halfWidth;
    const w = Math.min(1, drop / (DROP * fullDrop)) / (1 + (e * e) / (TOL * TOL));
    sum += w;
    if (w > 0.4) fit.inkIndices.push(inkIndex);
  });
  fit.quality = sum / 24;
  return fit;
}
