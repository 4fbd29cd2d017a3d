import { loadSkia } from './loadSkia';
import { TEST_IMAGE_SIZE } from './projectBuilders';

/** Resolves to the PNG bytes of black `polylines`, each a list of [x, y], on white. */
export async function drawPng(polylines = [], { width, height } = TEST_IMAGE_SIZE) {
  const Skia = await loadSkia();
  const surface = Skia.Surface.Make(width, height);
  const canvas = surface.getCanvas();
  const paint = Skia.Paint();
  paint.setStrokeWidth(2);
  canvas.clear(Skia.Color('white'));
  for (const vertices of polylines) {
    vertices
      .slice(1)
      .forEach((vertex, index) => canvas.drawLine(...vertices[index], ...vertex, paint));
  }
  const image = surface.makeImageSnapshot();
  const bytes = Buffer.from(image.encodeToBytes());
  [image, paint, surface].forEach(resource => resource.dispose());
  return bytes;
}
