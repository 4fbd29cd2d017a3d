import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Path } from 'react-native-svg';
import { Card } from '../../../components/Card';
import { SvgLayer } from '../../../components/ImageCanvas/SvgLayer';
import { Spinner } from '../../../components/Spinner';
import { useLayoutSize } from '../../../components/useLayoutSize';
import { formatAxisHeading } from '../../measure/tableRows';
import { getDataExtents, getSeriesRows } from '../../workspace/projectData';
import { ChartAxes } from './ChartAxes';
import { computeChartLayout } from './chartLayout';
import { buildCurvePath, buildSeriesPaths } from './chartPaths';

const SeriesPaths = memo(function SeriesPaths({ series, axes, layout, size, hasLine }) {
  const { linePath, markersPath } = buildSeriesPaths(getSeriesRows(series, axes), layout, size);
  return (
    <>
      {hasLine && (
        <Path
          testID="chart-line"
          d={linePath}
          fill="none"
          stroke={series.color}
          strokeWidth={1.5}
          strokeLinejoin="bevel"
        />
      )}
      <Path d={markersPath} fill={series.color} />
    </>
  );
});

function ChartDrawing({ axes, seriesList, hasLines, fit, size }) {
  const { colors } = useTheme();
  const layout = useMemo(
    () => computeChartLayout({ axes, extents: getDataExtents(seriesList, axes), size }),
    [axes, seriesList, size],
  );
  // Under bare markers it is solid. Over lines it is dashed, so that both stay visible.
  const curve = fit && (
    <Path
      testID="chart-fit"
      d={buildCurvePath(fit, layout)}
      fill="none"
      stroke={colors.primary}
      strokeWidth={2}
      strokeDasharray={hasLines ? [6, 4] : undefined}
    />
  );
  return (
    <SvgLayer size={size}>
      <ChartAxes axes={axes} layout={layout} size={size} />
      {!hasLines && curve}
      {seriesList.map(series => (
        <SeriesPaths
          key={series.id}
          series={series}
          axes={axes}
          layout={layout}
          size={size}
          hasLine={hasLines}
        />
      ))}
      {hasLines && curve}
    </SvgLayer>
  );
}

/** Draws `seriesList` as markers, joined if `hasLines`, and the curve of an optional `fit`. */
export function Chart({ style, ...drawingProps }) {
  const [size, onLayout] = useLayoutSize();
  const { x, y } = drawingProps.axes;
  return (
    <Card
      accessible
      role="img"
      aria-label={`Plot of ${formatAxisHeading(y)} against ${formatAxisHeading(x)}`}
      testID="chart"
      style={[styles.chart, style]}
      onLayout={onLayout}
    >
      {size ? <ChartDrawing size={size} {...drawingProps} /> : <Spinner label="Drawing the plot" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { justifyContent: 'center' },
});
