import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { ColorDot } from '../../../components/ColorDot';
import { Icon } from '../../../components/Icon';
import { MutedText } from '../../../components/MutedText';
import { SPACING } from '../../../components/theme/tokens';
import { ChartPage } from './ChartPage';

function LegendEntry({ symbol, label }) {
  return (
    <View style={styles.entry}>
      {symbol}
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** `overlay` is an optional { fit, label }. */
export function PlotView({ axes, seriesList, overlay }) {
  const { colors } = useTheme();
  return (
    <ChartPage
      heightFraction={0.48}
      chartProps={{ axes, seriesList, hasLines: true, fit: overlay?.fit }}
    >
      <View style={styles.legend}>
        {seriesList.length === 0 && (
          <MutedText variant="body">No points yet. Add them at step 7.</MutedText>
        )}
        {seriesList.map(({ id, color, label }) => (
          <LegendEntry key={id} symbol={<ColorDot color={color} />} label={label} />
        ))}
        {overlay && (
          <LegendEntry
            symbol={<Icon name="dots-horizontal" size={20} color={colors.primary} />}
            label={overlay.label}
          />
        )}
      </View>
    </ChartPage>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
