// A generated plot of two known curves, turned slightly as a photo of a page would be.

export const SAMPLE_SIZE = { width: 1400, height: 1120 };
export const SAMPLE_TILT_DEG = 1.8;
const SAMPLE_FRAME = { left: 210, top: 110, right: 1290, bottom: 930 };

export const SAMPLE_CURVES = [
  { dash: 'none', evaluate: x => 90 * Math.exp(-0.25 * x) },
  { dash: '20 12', evaluate: x => 10 + 0.8 * x ** 2 },
];

const { left, top, right, bottom } = SAMPLE_FRAME;

/** Returns the [x, y] pixel of a data point, before the tilt. */
export function locateSamplePoint(x, y) {
  return [left + (x / 10) * (right - left), bottom - (y / 100) * (bottom - top)];
}

function drawCurve({ dash, evaluate }) {
  const points = Array.from({ length: 201 }, (_, index) =>
    locateSamplePoint(index / 20, evaluate(index / 20)),
  );
  return `<polyline points="${points.join(' ')}" stroke-width="5" stroke-dasharray="${dash}"/>`;
}

export function createSampleSvg(tiltDeg) {
  const { width, height } = SAMPLE_SIZE;
  const ticks = [0, 1, 2, 3, 4, 5].map(index => {
    const [px, py] = locateSamplePoint(2 * index, 20 * index);
    return {
      path: `M${px} ${bottom}v18M${left} ${py}h-18`,
      labels: `<text x="${px}" y="${bottom + 64}">${2 * index}</text>
        <text x="${left - 32}" y="${py + 14}" text-anchor="end">${20 * index}</text>`,
    };
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="#FBF8F0"/>
    <g transform="rotate(${tiltDeg} ${width / 2} ${height / 2})">
      <g fill="none" stroke="#222" stroke-width="3">
        <path d="M${left} ${top}H${right}V${bottom}H${left}Z${ticks.map(tick => tick.path).join('')}"/>
        ${SAMPLE_CURVES.map(drawCurve).join('')}
      </g>
      <g fill="#222" font-family="serif" font-size="42" text-anchor="middle">
        ${ticks.map(tick => tick.labels).join('')}
        <text x="${(left + right) / 2}" y="${bottom + 130}">Time (h)</text>
        <text transform="translate(${left - 130} ${(top + bottom) / 2}) rotate(-90)">Conc. (mg/L)</text>
      </g>
    </g>
  </svg>`;
}
