import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { ContentScrollView } from '../../../components/ContentScrollView';
import { SPACING } from '../../../components/theme/tokens';
import { Chart } from './Chart';

/** A chart between `header` and `children`, or beside both when the phone is on its side. */
export function ChartPage({ header, chartProps, children }) {
  const { width, height } = useWindowDimensions();
  if (width <= height) {
    return (
      <ContentScrollView>
        {header}
        <Chart style={styles.stackedChart} {...chartProps} />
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
  stackedChart: { flexGrow: 1, minHeight: 280, maxHeight: 520 },
  row: { flex: 1, flexDirection: 'row' },
  besideChart: { flex: 5, marginVertical: SPACING.md, marginLeft: SPACING.lg },
  details: { flex: 4 },
});
