// The coarse search for markers: a hit-or-miss transform of the ink with each template. It works on
// words: { index, centers }, where bit k of `centers` stands for a centre at sample `index + k`.
import { PATCH_BORDER, PATCH_RADIUS, PATCH_SIZE } from './inkPatch';
import { BASE_TEMPLATE_GROUPS, OVERVIEW_TEMPLATE_GROUPS } from './markerTemplates';

const WORD_BITS = 32;

// Every closed shape crosses the axes through its centre between these fractions of its radius.
const MIN_AXIS_CROSSING = 0.5;
const MAX_AXIS_CROSSING = 1.2;

// From this radius on, one probe may miss: a large thin outline strays from the nearest template.
const MIN_FORGIVING_RADIUS = 5.5;

const MIN_MATCH_SCORE = 0.35;

// The markers of a figure are of similar size. After a match with this score the scan stops at this
// fraction of its radius, since smaller templates would match the corners of the same markers.
const CONVINCING_SCORE = 0.8;
const MIN_RADIUS_FRACTION = 0.55;

// The scan of a patch also stops once a crowd has given this many matches, to bound its time.
const MAX_MATCH_COUNT = 130;

/** Returns, for the 32 centres from `index` on, whether there is ink `near` to `far` steps away. */
function findInkAlong(inkBits, index, step, near, far) {
  let centers = 0;
  for (let distance = near; distance <= far; distance++) {
    centers |= inkBits[index + distance * step];
  }
  return centers;
}

/**
 * Returns the words worth scanning at `radius`: `enclosed` centres, with ink on all four sides, for
 * closed shapes, and `inked` centres for crosses.
 */
function listWords({ inkBits, sampleSizePx }, radius, reachPx) {
  const maxDistance = reachPx / sampleSizePx + Math.SQRT2 * radius;
  const range = Math.floor(Math.min(maxDistance, PATCH_RADIUS - radius - PATCH_BORDER));
  const near = Math.floor(MIN_AXIS_CROSSING * radius);
  const far = Math.round(MAX_AXIS_CROSSING * radius);
  const enclosed = [];
  const inked = [];
  for (let y = -range; y <= range; y++) {
    const halfSpan = Math.min(range, Math.ceil(Math.sqrt(maxDistance * maxDistance - y * y)));
    for (let x = -halfSpan; x <= halfSpan; x += WORD_BITS) {
      const index = (PATCH_RADIUS + y) * PATCH_SIZE + PATCH_RADIUS + x;
      const centerCount = halfSpan - x + 1;
      const inRange = centerCount < WORD_BITS ? ~(~0 << centerCount) : ~0;
      let centers = inRange & findInkAlong(inkBits, index, PATCH_SIZE, near, far);
      centers &&= centers & findInkAlong(inkBits, index, -PATCH_SIZE, near, far);
      centers &&= centers & findInkAlong(inkBits, index, 1, near, far);
      centers &&= centers & findInkAlong(inkBits, index, -1, near, far);
      if (centers !== 0) {
        enclosed.push({ index, centers });
      }
      if ((inRange & inkBits[index]) !== 0) {
        inked.push({ index, centers: inRange & inkBits[index] });
      }
    }
  }
  return { enclosed, inked };
}

/** Of the 32 centres from `index` on, returns those with paper outside 6 of the 12 probes or more. */
function findExposedCenters(inkBits, index, { outer, probeCount }) {
  // One binary counter per centre. It starts at 2, so that the sixth probe on paper makes it 8.
  let ones = 0;
  let twos = ~0;
  let fours = 0;
  let eights = 0;
  for (let probe = 0; probe < probeCount; probe++) {
    const paper = ~inkBits[index + outer[probe]];
    const carryToTwos = ones & paper;
    const carryToFours = twos & carryToTwos;
    eights |= fours & carryToFours;
    fours ^= carryToFours;
    twos ^= carryToTwos;
    ones ^= paper;
  }
  return eights;
}

/** Returns the mean fall in contrast across the outline, as a fraction of the ink's contrast. */
function scoreMatch(contrast, index, { rim, inner, outer, probeCount }) {
  let peak = 0;
  let totalDrop = 0;
  for (let probe = 0; probe < probeCount; probe++) {
    const rimLevel = contrast[index + rim[probe]];
    const innerLevel = contrast[index + inner[probe]];
    const level = rimLevel > innerLevel ? rimLevel : innerLevel;
    const drop = level - contrast[index + outer[probe]];
    if (level > peak) {
      peak = level;
    }
    if (drop > 0) {
      totalDrop += drop;
    }
  }
  return totalDrop / (probeCount * peak);
}

function scanTemplate(patch, template, words) {
  const { inkBits, contrast } = patch;
  const { shape, radius, deformation, rim, inner, probeCount } = template;
  const matches = [];
  for (let wordIndex = 0; wordIndex < words.length; wordIndex++) {
    const word = words[wordIndex];
    const { index } = word;
    let { centers } = word;
    let forgivable = radius >= MIN_FORGIVING_RADIUS ? ~0 : 0;
    for (let probe = 0; centers !== 0 && probe < probeCount; probe++) {
      const hits = inkBits[index + rim[probe]] | inkBits[index + inner[probe]];
      centers &= hits | forgivable;
      forgivable &= hits;
    }
    centers &&= centers & findExposedCenters(inkBits, index, template);
    while (centers !== 0) {
      const bit = WORD_BITS - 1 - Math.clz32(centers);
      centers ^= 1 << bit;
      const score = scoreMatch(contrast, index + bit, template);
      if (score >= MIN_MATCH_SCORE) {
        const column = (index % PATCH_SIZE) + bit;
        const row = Math.floor(index / PATCH_SIZE);
        matches.push({ patch, shape, column, row, radius, deformation, score });
      }
    }
  }
  return matches;
}

function scanTemplateGroup(patch, { radius, templates }, reachPx) {
  const { enclosed, inked } = listWords(patch, radius, reachPx);
  return templates.flatMap(template =>
    scanTemplate(patch, template, template.shape.isCross ? inked : enclosed),
  );
}

/** A hollow match is never convincing, because a cell of the grid scores as well as a marker. */
function isConvincing({ patch, shape, column, row, score }) {
  return (
    score >= CONVINCING_SCORE && !shape.isCross && patch.inkBits[row * PATCH_SIZE + column] & 1
  );
}

/** Scans `groups`, largest first. Returns the matches and the smallest radius still of interest. */
function scanPatch(patch, groups, reachPx, initialMinRadiusPx) {
  let matches = [];
  let minRadiusPx = initialMinRadiusPx;
  for (const group of groups) {
    const radiusPx = group.radius * patch.sampleSizePx;
    if (radiusPx < minRadiusPx || matches.length > MAX_MATCH_COUNT) {
      break;
    }
    const groupMatches = scanTemplateGroup(patch, group, reachPx);
    if (groupMatches.some(isConvincing)) {
      minRadiusPx = Math.max(minRadiusPx, MIN_RADIUS_FRACTION * radiusPx);
    }
    matches = matches.concat(groupMatches);
  }
  return { matches, minRadiusPx };
}

/**
 * Returns the placements of the templates that have ink all along their outline and paper outside
 * much of it, and may come within `reachPx` of the pyramid's centre. A match is an outline
 * { patch, shape, column, row, radius, deformation }, in samples, with a `score` from 0 to 1.
 */
export function scanMarkers({ base, overview }, reachPx) {
  const large = scanPatch(overview, OVERVIEW_TEMPLATE_GROUPS, reachPx, 0);
  const small = scanPatch(base, BASE_TEMPLATE_GROUPS, reachPx, large.minRadiusPx);
  return large.matches.concat(small.matches);
}
