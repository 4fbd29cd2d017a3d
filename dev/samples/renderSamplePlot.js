import { SAMPLE_SIZE, SAMPLE_TILT_DEG, createSampleSvg } from './samplePlot';

/** Resolves to the sample plot as a JPEG blob. */
export async function renderSamplePlot({ width, height } = SAMPLE_SIZE, tiltDeg = SAMPLE_TILT_DEG) {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(createSampleSvg(tiltDeg))}`;
  await image.decode();
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.92 });
}
