// Bounds the gain applied to a channel in which the paper leaves ink little room to differ.
const MIN_CHANNEL_RANGE = 64;

// The largest difference between the components of a hue that JPEG noise gives to grey ink.
const MAX_GREY_SPREAD = 0.15;

/**
 * Returns the mean colour of the patch's samples at `indices`, relative to the paper, so that a
 * shadow or an inversion leaves it unchanged. The hue is the unit vector { red, green, blue };
 * `strength` is 0 for paper and 1 for black on white.
 */
export function measureInkColor({ data, paperColor }, indices) {
  let red = 0;
  let green = 0;
  let blue = 0;
  for (let position = 0; position < indices.length; position++) {
    const offset = 4 * indices[position];
    red += paperColor[0] - data[offset];
    green += paperColor[1] - data[offset + 1];
    blue += paperColor[2] - data[offset + 2];
  }
  const isDarkInk = red + green + blue > 0;
  red /= getChannelRange(paperColor[0], isDarkInk);
  green /= getChannelRange(paperColor[1], isDarkInk);
  blue /= getChannelRange(paperColor[2], isDarkInk);
  const length = Math.hypot(red, green, blue) || Number.EPSILON;
  return {
    red: red / length,
    green: green / length,
    blue: blue / length,
    strength: length / (Math.sqrt(3) * indices.length),
  };
}

function getChannelRange(paperLevel, isDarkInk) {
  return Math.max(MIN_CHANNEL_RANGE, isDarkInk ? paperLevel : 255 - paperLevel);
}

/** Returns the distance between two hues, which is about their angle in radians. */
export function measureHueDistance(first, second) {
  return Math.hypot(first.red - second.red, first.green - second.green, first.blue - second.blue);
}

export function isGrey({ red, green, blue }) {
  return Math.max(red, green, blue) - Math.min(red, green, blue) < MAX_GREY_SPREAD;
}
