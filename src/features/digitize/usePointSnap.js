import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { runAfterPaint } from '../../components/waitForPaint';
import { describeSeriesInk, snapPoint } from '../ink/points/snapPoint';
import { selectSettings } from '../workspace/settingsSlice';

/** Returns `snapTap({ point, reachPx })` for the series with `points`, or null while Snap is off. */
export function usePointSnap(bitmap, points) {
  const isActive = useSelector(selectSettings).isSnapEnabled && bitmap !== null;

  // The ink under each point is cached, so analyzing it between touches shortens the next one.
  useEffect(() => {
    if (isActive) {
      return runAfterPaint(() => describeSeriesInk(bitmap, points));
    }
  }, [isActive, bitmap, points]);

  return isActive
    ? tap => snapPoint(bitmap, { ...tap, seriesInk: describeSeriesInk(bitmap, points) })
    : null;
}
