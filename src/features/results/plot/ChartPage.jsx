import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { ContentScrollView } from '../../../components/ContentScrollView';
import { SPACING } from '../../../components/theme/tokens';
import { Chart } from './Chart';

/**
 * A chart of `heightFraction` of the screen between `header` and `children`, or beside both when the
 * phone is on its side.
 */
export function ChartPage({ header, chartProps, heightFraction, children }) {
  const { width, height } = useSafeAreaFrame();
  if (width <= height) {
    return (
      <ContentScrollView>
        {header}
        <Chart style={{ height: heightFraction * height }} {...chartProps} />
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
  row: { flex: 1, flexDirection: 'row' },
  besideChart: { flex: 5, marginVertical: SPACING.md, marginLeft: SPACING.lg },
  details: { flex: 4 },
});
