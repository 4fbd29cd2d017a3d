import { memo } from 'react';
import { Text, View } from 'react-native';
import { ColorDot } from '../../../components/ColorDot';
import { formatCount } from '../../../components/formatCount';
import { createStylesHook } from '../../../components/theme/createStylesHook';
import { FONTS, SPACING, TEXT_STYLES } from '../../../components/theme/tokens';
import { formatNumber } from '../../measure/numberFormat';
import { formatAxisHeading } from '../../measure/tableRows';

const OUT_OF_RANGE_MARK = '*';

// Rows use React Native's own Text, which costs less than Paper's in a list of 40,000.
// `layout` is { rowHeight, indexWidth }.

export function ColumnHeadings({ axes, layout }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.headings, { minHeight: layout.rowHeight }]}>
      <View style={{ width: layout.indexWidth }} />
      {[axes.x, axes.y].map(axis => (
        <Text key={axis.kind} numberOfLines={2} style={[styles.muted, styles.cell]}>
          {formatAxisHeading(axis)}
        </Text>
      ))}
    </View>
  );
}

export const SeriesHeading = memo(function SeriesHeading({ series, layout }) {
  const styles = useStyles();
  return (
    <View
      testID="table-series"
      style={[styles.row, styles.seriesRow, { height: layout.rowHeight }]}
    >
      <ColorDot color={series.color} />
      <Text role="heading" numberOfLines={1} style={styles.seriesLabel}>
        {series.label}
      </Text>
      <Text style={styles.muted}>{formatCount(series.points.length, 'point')}</Text>
    </View>
  );
});

export const DataRow = memo(function DataRow({ row, rowNumber, formats, layout }) {
  const styles = useStyles();
  const xText = formatNumber(row.x, formats.x);
  const yText = formatNumber(row.y, formats.y);
  return (
    <View
      accessible
      accessibilityHint={row.isOutOfRange ? 'Outside the axis range' : undefined}
      testID="table-row"
      style={[styles.row, { height: layout.rowHeight }]}
    >
      <Text
        style={[styles.muted, row.isOutOfRange && styles.outOfRange, { width: layout.indexWidth }]}
      >
        {row.isOutOfRange ? `${rowNumber} ${OUT_OF_RANGE_MARK}` : rowNumber}
      </Text>
      <Text style={[styles.number, styles.cell]}>{xText}</Text>
      <Text style={[styles.number, styles.cell]}>{yText}</Text>
    </View>
  );
});

export function OutOfRangeNote() {
  const styles = useStyles();
  return <Text style={styles.note}>{`${OUT_OF_RANGE_MARK} Outside the axis range`}</Text>;
}

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  headings: { paddingVertical: SPACING.xs },
  seriesRow: { backgroundColor: colors.control },
  seriesLabel: { ...TEXT_STYLES.button, flex: 1, color: colors.text },
  muted: { ...TEXT_STYLES.caption, color: colors.mutedText },
  outOfRange: { color: colors.warning, fontFamily: FONTS.semiBold },
  number: { ...TEXT_STYLES.number, color: colors.text },
  cell: { flex: 1, textAlign: 'right' },
  note: {
    ...TEXT_STYLES.caption,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    color: colors.warning,
    backgroundColor: colors.warningContainer,
  },
}));
