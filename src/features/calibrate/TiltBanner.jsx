import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { detectTilt } from '../ink/axes/detectTilt';
import { selectAxes } from '../workspace/selectors';
import { straightenImage } from './straightenImage';

// A run of nudges is measured once, after the last of them.
const DETECTION_DELAY_MS = 150;

/** Offers "Straighten" when the anchors and the ink of the working `bitmap` agree on a tilt. */
export function TiltBanner({ bitmap }) {
  const dispatch = useDispatch();
  const { x, y } = useSelector(selectAxes);
  const [tilt, setTilt] = useState(null);

  useEffect(() => {
    const anchors = { x: { p1: x.p1, p2: x.p2 }, y: { p1: y.p1, p2: y.p2 } };
    const timeout = setTimeout(() => setTilt(detectTilt(bitmap, anchors)), DETECTION_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [bitmap, x.p1, x.p2, y.p1, y.p2]);

  return (
    tilt && (
      <Banner
        title={`The plot leans by ${Math.abs(tilt.correctionDeg).toFixed(1)}°`}
        message={`Values can be off by ${(100 * tilt.errorFraction).toFixed(1)}%`}
        action={{
          label: 'Straighten',
          onPress: () => dispatch(straightenImage(tilt.correctionDeg)),
        }}
      />
    )
  );
}
