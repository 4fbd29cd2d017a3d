import { formatCount } from '../../components/formatCount';
import { MAX_POINTS_PER_SERIES, MAX_SERIES_COUNT } from '../workspace/project';
import { selectActiveSeries, selectSeriesList } from '../workspace/selectors';
import { addPoint, addSeries } from '../workspace/workspaceSlice';

export function addPointWithinLimit(point) {
  return (dispatch, getState, { services: { notices } }) => {
    if (selectActiveSeries(getState()).points.length < MAX_POINTS_PER_SERIES) {
      dispatch(addPoint(point));
    } else {
      notices.showNotice(
        `A series holds at most ${formatCount(MAX_POINTS_PER_SERIES, 'point')}. Start a new series to add more.`,
      );
    }
  };
}

export function addSeriesWithinLimit() {
  return (dispatch, getState, { services: { notices } }) => {
    if (selectSeriesList(getState()).length < MAX_SERIES_COUNT) {
      dispatch(addSeries());
    } else {
      notices.showNotice(`A plot holds at most ${MAX_SERIES_COUNT} series`);
    }
  };
}
