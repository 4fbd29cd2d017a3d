import { memo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { HaloPath } from '../../components/ImageCanvas/HaloPath';
import { RingMarker } from '../../components/ImageCanvas/RingMarker';
import { SvgLayer } from '../../components/ImageCanvas/SvgLayer';
import { toScreenPoint } from '../../components/ImageCanvas/viewport';
import { buildCirclesPath, createCellFilter } from '../../components/markerPath';
import { selectActiveSeries, selectSelectedPoint, selectSeriesList } from '../workspace/selectors';

const ACTIVE_RADIUS_DP = 5;
const INACTIVE_RADIUS_DP = 3.5;

// Rings that would be drawn within one cell of each other are drawn once; zooming in shows them all.
const ACTIVE_CELL_SIZE_DP = 3;
const INACTIVE_CELL_SIZE_DP = 6;

function listVisiblePoints(points, viewport, claimCell) {
  return points
    .map(({ px, py }) => toScreenPoint(viewport, px, py))
    .filter(({ xDp, yDp }) => claimCell(xDp, yDp));
}

function selectInactiveSeries(state) {
  const activeSeries = selectActiveSeries(state);
  return selectSeriesList(state).filter(series => series !== activeSeries);
}

/** A layer of its own, which an edit of the active series does not redraw. */
const InactiveSeriesLayer = memo(function InactiveSeriesLayer({ viewport, size }) {
  const seriesList = useSelector(selectInactiveSeries, shallowEqual);
  const claimCell = createCellFilter(size, INACTIVE_CELL_SIZE_DP);
  return (
    <SvgLayer size={size} testID="inactive-series">
      {seriesList.map(({ id, color, points }) => (
        <HaloPath
          key={id}
          d={buildCirclesPath(listVisiblePoints(points, viewport, claimCell), INACTIVE_RADIUS_DP)}
          color={color}
        />
      ))}
    </SvgLayer>
  );
});

function ActiveSeriesLayer({ viewport, size }) {
  const { color, points } = useSelector(selectActiveSeries);
  const screenPoints = listVisiblePoints(
    points,
    viewport,
    createCellFilter(size, ACTIVE_CELL_SIZE_DP),
  );
  return (
    <SvgLayer size={size} testID="active-series">
      <HaloPath d={buildCirclesPath(screenPoints, ACTIVE_RADIUS_DP)} color={color} />
    </SvgLayer>
  );
}

function SelectedPointMarker({ viewport }) {
  const color = useSelector(state => selectActiveSeries(state).color);
  const point = useSelector(selectSelectedPoint);
  return (
    point && <RingMarker position={toScreenPoint(viewport, point.px, point.py)} color={color} />
  );
}

export function PointsOverlay({ viewport, size }) {
  return (
    <>
      <InactiveSeriesLayer viewport={viewport} size={size} />
      <ActiveSeriesLayer viewport={viewport} size={size} />
      <SelectedPointMarker viewport={viewport} />
    </>
  );
}
