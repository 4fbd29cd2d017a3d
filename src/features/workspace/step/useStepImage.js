import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { waitForPaint } from '../../../components/waitForPaint';
import { createFullRect } from '../../measure/geometry';
import { IDENTITY_MATRIX } from '../../measure/matrix';

const LOADING = { status: 'loading', bitmap: null, image: null };

/** Returns the `image` of an `ImageCanvas` that shows all of `uri`, untransformed. */
function createCanvasImage(uri, { width, height }) {
  const size = { width, height };
  const projection = { ...size, matrix: IDENTITY_MATRIX, sourceClip: createFullRect(size) };
  return { uri, ...size, projection };
}

/**
 * Runs `loadImage`, one of the loaders in imageThunks.js. Returns { status, bitmap, image,
 * retryLoad, reportFailure }, where `status` is 'loading', 'ready', 'missing' or 'failed'.
 */
export function useStepImage(loadImage) {
  const dispatch = useDispatch();
  const [result, setResult] = useState(LOADING);
  const isLoading = result === LOADING;

  useEffect(() => {
    if (!isLoading) {
      return;
    }
    let isCancelled = false;
    async function loadResult() {
      await waitForPaint();
      const loaded = isCancelled ? null : await dispatch(loadImage());
      return loaded
        ? {
            status: 'ready',
            bitmap: loaded.bitmap,
            image: createCanvasImage(loaded.uri, loaded.bitmap),
          }
        : { ...LOADING, status: 'missing' };
    }
    loadResult()
      .catch(() => ({ ...LOADING, status: 'failed' }))
      .then(loadedResult => isCancelled || setResult(loadedResult));
    return () => {
      isCancelled = true;
    };
  }, [dispatch, loadImage, isLoading]);

  return {
    ...result,
    retryLoad: useCallback(() => setResult(LOADING), []),
    reportFailure: useCallback(() => setResult({ ...LOADING, status: 'failed' }), []),
  };
}
