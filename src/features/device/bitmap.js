import { createScaling } from '../measure/matrix';

// Values of react-native-skia's enums, which cannot be imported without its native module.
const ALPHA_TYPE_UNPREMULTIPLIED = 3;
const BLEND_MODE_SOURCE = 1;
const BLEND_MODE_SOURCE_OVER = 3;
const CLIP_OP_INTERSECT = 1;
const COLOR_TYPE_RGBA_8888 = 4;
const FILTER_MODE_LINEAR = 1;
const MIPMAP_MODE_NEAREST = 1;
const IMAGE_FORMATS = { jpeg: 3, png: 4 };

const JPEG_QUALITY = 92;

/** Draws `image` on white through `projection`. The caller disposes of the returned surface. */
function drawProjection(Skia, image, { matrix, width, height, sourceClip }, blendMode) {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`Skia could not allocate a surface: width=${width}, height=${height}`);
  }
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('white'));
  canvas.concat(Skia.Matrix(matrix));
  if (sourceClip) {
    const { x, y, w, h } = sourceClip;
    canvas.clipRect(Skia.XYWHRect(x, y, w, h), CLIP_OP_INTERSECT, false);
  }
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  paint.setBlendMode(blendMode);
  canvas.drawImageOptions(image, 0, 0, FILTER_MODE_LINEAR, MIPMAP_MODE_NEAREST, paint);
  paint.dispose();
  surface.flush();
  return surface;
}

/** Returns the pixels of `surface` as an image, and disposes of the surface. */
function convertSurfaceToImage(surface) {
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}

/**
 * Wraps a Skia image. A projection is { matrix, width, height, sourceClip? }, where `matrix` maps
 * this bitmap's pixels to the output's. Output that the bitmap does not cover is white. An opaque
 * image needs no blending, and draws faster without it.
 */
function createBitmap(Skia, image, blendMode = BLEND_MODE_SOURCE) {
  const drawImage = projection => drawProjection(Skia, image, projection, blendMode);
  return {
    width: image.width(),
    height: image.height(),

    /** Returns the projected pixels as { width, height, data }, four RGBA bytes a pixel. */
    readPatch(projection) {
      const { width, height } = projection;
      const patch = convertSurfaceToImage(drawImage(projection));
      const data = patch.readPixels(0, 0, {
        width,
        height,
        colorType: COLOR_TYPE_RGBA_8888,
        alphaType: ALPHA_TYPE_UNPREMULTIPLIED,
      });
      patch.dispose();
      return { width, height, data };
    },

    /** Returns the projected bitmap, which the caller disposes of. */
    projectCopy: projection => createBitmap(Skia, convertSurfaceToImage(drawImage(projection))),

    /**
     * Returns the projected bitmap and disposes of this one before the snapshot is taken, so that
     * no more than two full-size bitmaps exist at once.
     */
    projectAndDispose(projection) {
      let surface;
      try {
        surface = drawImage(projection);
      } finally {
        image.dispose();
      }
      return createBitmap(Skia, convertSurfaceToImage(surface));
    },

    /** `format` is 'png' or 'jpeg'. */
    encodeToBase64: format => image.encodeToBase64(IMAGE_FORMATS[format], JPEG_QUALITY),

    dispose: () => image.dispose(),
  };
}

/**
 * Decodes Skia `data`, upright, on white and reduced to at most `maxSidePx`, and disposes of it.
 * Returns null if it is not an image. On a phone Skia decodes lazily and would decode a large image
 * again for every patch, so the pixels are drawn into a raster image once.
 */
export function decodeBitmap(Skia, data, maxSidePx = Infinity) {
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) {
    return null;
  }
  const encoded = createBitmap(Skia, image, BLEND_MODE_SOURCE_OVER);
  const scale = Math.min(1, maxSidePx / Math.max(encoded.width, encoded.height));
  const width = Math.max(1, Math.round(encoded.width * scale));
  const height = Math.max(1, Math.round(encoded.height * scale));
  const matrix = createScaling(width / encoded.width, height / encoded.height);
  return { ...encoded.projectAndDispose({ matrix, width, height }), isReduced: scale < 1 };
}
