import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { ContentScrollView } from '../../../components/ContentScrollView';
import { SPACING } from '../../../components/theme/tokens';
import { Chart } from './Chart';

const MAX_CHART_HEIGHT_DP = 560;

/** A chart between `header` and `children`, or beside both when the phone is on its side. */
export function ChartPage({ header, chartProps, children }) {
  const { width, height } = useSafeAreaFrame();
  if (width <= height) {
    return (
      <ContentScrollView>
        {header}
        <Chart
          style={[styles.stackedChart, { maxHeight: Math.min(width, MAX_CHART_HEIGHT_DP) }]}
          {...chartProps}
        />
        {children}
      </ContentScrollView>
    );
  }
  return (
    <View style={styles.row}>
      <Chart style={styles.besideChart} {...chartProps} />
      <View style={styles.details}>
        <ContentScrollView>
          {header}
          {children}
        </ContentScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stackedChart: { flexGrow: 1, minHeight: 220 },
  row: { flex: 1, flexDirection: 'row' },
  besideChart: { flex: 5, marginVertical: SPACING.md, marginLeft: SPACING.lg },
  details: { flex: 4 },
});
