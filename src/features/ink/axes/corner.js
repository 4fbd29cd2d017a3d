// Conversions between a corner {sx, sy} of the geometry and a point [x, y] in source pixels.

export const convertCornerToPoint = ({ sx, sy }) => [sx, sy];
export const convertPointToCorner = ([sx, sy]) => ({ sx, sy });
