import { useMemo, useState } from 'react';
import { getSeriesRows } from '../../workspace/projectData';
import { fitModel } from './fitModel';

/** The series and model chosen under Fits. Nothing is fitted until `isEnabled`. */
export function useFitSelection(seriesList, axes, isEnabled) {
  const [seriesId, setSeriesId] = useState(seriesList[0]?.id);
  const [modelName, setModelName] = useState('linear');
  const series = seriesList.find(({ id }) => id === seriesId);
  const result = useMemo(
    () => (isEnabled && series ? fitModel(modelName, getSeriesRows(series, axes)) : null),
    [isEnabled, series, axes, modelName],
  );
  return {
    series,
    modelName,
    setSeriesId,
    setModelName,
    refusal: result?.refusal,
    fit: result?.refusal ? null : result,
  };
}
