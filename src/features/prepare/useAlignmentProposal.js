import { useEffect, useEffectEvent, useState } from 'react';
import { waitForPaint } from '../../components/waitForPaint';
import { proposeAlignment } from '../ink/axes/proposeAlignment';

/**
 * Searches the source image for its axes while `isSearching`, in stages that leave the screen usable.
 * Calls `onResult` with { rotationDeg, corners }, or null if nothing was found.
 */
export function useAlignmentProposal({ stepImage, crop, searchesOnMount, onResult }) {
  const { bitmap, status } = stepImage;
  const [isSearching, setIsSearching] = useState(searchesOnMount);
  const handleResult = useEffectEvent(onResult);

  useEffect(() => {
    if (!isSearching || status === 'loading') {
      return;
    }
    let isCancelled = false;
    async function yieldControl() {
      await waitForPaint();
      if (isCancelled) {
        throw new Error('alignment search was cancelled');
      }
    }
    async function searchImage() {
      await yieldControl();
      return bitmap && proposeAlignment(bitmap, { crop, yieldControl });
    }
    searchImage()
      // A search that fails has no proposal; the manual tools remain.
      .catch(() => null)
      .then(proposal => {
        if (!isCancelled) {
          setIsSearching(false);
          handleResult(proposal);
        }
      });
    return () => {
      isCancelled = true;
    };
  }, [isSearching, status, bitmap, crop]);

  return { isSearching, setIsSearching };
}
