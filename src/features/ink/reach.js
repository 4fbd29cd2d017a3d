/** How far from a tap a snap may land, on screen: the slip of a fingertip. */
export const SNAP_REACH_DP = 6;
