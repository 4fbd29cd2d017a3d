/** The four anchors in the order of placing, with the axis fields that each one sets. */
export const ANCHORS = [
  { name: 'X1', kind: 'x', pointField: 'p1', valueField: 'v1', location: 'left end of the X axis' },
  {
    name: 'X2',
    kind: 'x',
    pointField: 'p2',
    valueField: 'v2',
    location: 'right end of the X axis',
  },
  { name: 'Y1', kind: 'y', pointField: 'p1', valueField: 'v1', location: 'bottom of the Y axis' },
  { name: 'Y2', kind: 'y', pointField: 'p2', valueField: 'v2', location: 'top of the Y axis' },
];
