import { useEffect, useState } from 'react';
import { Circle } from 'react-native-svg';
import { CANVAS_COLORS } from '../theme/colors';
import { HOLD_DURATION_MS } from './usePointerTool';

// A quick tap ends before this fraction of the hold, and shows no ring.
const HIDDEN_PROGRESS = 0.25;
const STROKE_WIDTH_DP = 5;

/** An SVG ring that fills from its mounting until a long-press deletes. */
export function HoldRing({ centerDp, radiusDp }) {
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    const startTimeMs = Date.now();
    let frameRequest = requestAnimationFrame(function updateProgress() {
      const elapsedFraction = (Date.now() - startTimeMs) / HOLD_DURATION_MS;
      setProgress(Math.max(0, (elapsedFraction - HIDDEN_PROGRESS) / (1 - HIDDEN_PROGRESS)));
      frameRequest = requestAnimationFrame(updateProgress);
    });
    return () => cancelAnimationFrame(frameRequest);
  }, []);

  const strokeRadius = radiusDp - STROKE_WIDTH_DP / 2;
  const circumference = 2 * Math.PI * strokeRadius;
  return (
    progress > 0 && (
      <Circle
        cx={centerDp}
        cy={centerDp}
        r={strokeRadius}
        fill="none"
        stroke={CANVAS_COLORS.invalidMark}
        strokeWidth={STROKE_WIDTH_DP}
        strokeDasharray={[progress * circumference, circumference]}
        transform={`rotate(-90 ${centerDp} ${centerDp})`}
      />
    )
  );
}
