import { SAMPLE_SIZE, createSampleSvg } from './samplePlot';

/** Resolves to the sample plot as a JPEG blob. */
export async function renderSamplePlot() {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(createSampleSvg())}`;
  await image.decode();
  const canvas = new OffscreenCanvas(SAMPLE_SIZE.width, SAMPLE_SIZE.height);
  canvas.getContext('2d').drawImage(image, 0, 0);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.92 });
}
