import { useEffect, useMemo, useState } from 'react';
import { waitForPaint } from '../../components/waitForPaint';
import { DEFAULT_GEOMETRY, computeAlignedProjection, createFullRect } from '../measure/geometry';
import { composeMatrices, createScaling, invertMatrix } from '../measure/matrix';

const MAX_PREVIEW_SIDE_PX = 1400;

/** Returns { uri, width, height, matrix }, where `matrix` maps source pixels to the preview's. */
function renderPerspectivePreview(sourceBitmap, crop1, corners) {
  const projection = computeAlignedProjection(sourceBitmap, {
    ...DEFAULT_GEOMETRY,
    crop1,
    corners,
  });
  const scale = Math.min(1, MAX_PREVIEW_SIDE_PX / Math.max(projection.width, projection.height));
  const reduced = {
    matrix: composeMatrices(projection.matrix, createScaling(scale)),
    width: Math.round(projection.width * scale),
    height: Math.round(projection.height * scale),
  };
  const preview = sourceBitmap.projectCopy({ ...projection, ...reduced });
  const uri = `data:image/jpeg;base64,${preview.encodeToBase64('jpeg')}`;
  preview.dispose();
  return { uri, ...reduced };
}

/**
 * Returns the canvas image of the source in `stepImage` after the first crop and the alignment, or
 * null until it is ready. Rotation is a view transform. Android cannot apply a perspective matrix to
 * a view, so for a perspective correction Skia renders a reduced preview.
 */
export function useAlignedImage({ bitmap, image, reportFailure }, geometry) {
  const { crop1, corners, quarterTurns, rotationDeg } = geometry;
  const [preview, setPreview] = useState(null);
  const needsPreview = Boolean(bitmap && corners) && preview?.corners !== corners;

  useEffect(() => {
    if (!needsPreview) {
      return;
    }
    let isCancelled = false;
    waitForPaint()
      .then(() => {
        if (!isCancelled) {
          setPreview({ corners, ...renderPerspectivePreview(bitmap, crop1, corners) });
        }
      })
      .catch(reportFailure);
    return () => {
      isCancelled = true;
    };
  }, [needsPreview, bitmap, crop1, corners, reportFailure]);

  return useMemo(() => {
    if (!image || needsPreview) {
      return null;
    }
    const projection = computeAlignedProjection(image, {
      crop1,
      corners,
      quarterTurns,
      rotationDeg,
    });
    if (!corners) {
      return { ...image, projection };
    }
    const { uri, width, height } = preview;
    const matrix = composeMatrices(invertMatrix(preview.matrix), projection.matrix);
    return {
      uri,
      width,
      height,
      projection: { ...projection, matrix, sourceClip: createFullRect(preview) },
    };
  }, [image, needsPreview, preview, crop1, corners, quarterTurns, rotationDeg]);
}
