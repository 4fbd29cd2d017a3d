import { SAMPLE_SIZE, SAMPLE_TILT_DEG, locateSamplePoint } from '../../../dev/samples/samplePlot';
import { toRadians } from '../../../src/features/measure/matrix';

const ANCHORS = [
  ['X1', 0, 0, '0'],
  ['X2', 10, 0, '10'],
  ['Y1', 0, 0, '0'],
  ['Y2', 0, 100, '100'],
];

/**
 * Returns a pixel's offset from the center of an image that is rotated about that center.
 * It uses plain trigonometry, independent of the app's matrices.
 */
export function rotatePixel([x, y], { width, height }, angleDeg) {
  const [cosine, sine] = [Math.cos, Math.sin].map(compute => compute(toRadians(angleDeg)));
  const [deltaX, deltaY] = [x - width / 2, y - height / 2];
  return [deltaX * cosine - deltaY * sine, deltaX * sine + deltaY * cosine];
}

export function getRotatedSize({ width, height }, angleDeg) {
  const [cosine, sine] = [Math.cos, Math.sin].map(compute =>
    Math.abs(compute(toRadians(angleDeg))),
  );
  return { width: width * cosine + height * sine, height: width * sine + height * cosine };
}

/** Returns the page position of a data point of the sample photo, aligned by `rotationDeg`. */
export function locateSampleValue(app, rotationDeg, x, y) {
  const [offsetX, offsetY] = rotatePixel(
    locateSamplePoint(x, y),
    SAMPLE_SIZE,
    SAMPLE_TILT_DEG + rotationDeg,
  );
  const { width, height } = getRotatedSize(SAMPLE_SIZE, rotationDeg);
  return app.locatePixel([width / 2 + offsetX, height / 2 + offsetY], width);
}

export async function calibrateSamplePhoto(app, rotationDeg, tapPoint = app.tapFinger) {
  await app.waitForStep(5);
  for (const [name, x, y, text] of ANCHORS) {
    await tapPoint(await locateSampleValue(app, rotationDeg, x, y));
    await app.confirmAnchor(name, text);
  }
}
