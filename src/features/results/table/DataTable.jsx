import { useMemo } from 'react';
import { ScrollView, StyleSheet, View, VirtualizedList, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../../components/Card';
import {
  CONTENT_COLUMN_STYLE,
  DIGIT_WIDTH_EM,
  SPACING,
  TEXT_STYLES,
} from '../../../components/theme/tokens';
import { formatNumber } from '../../measure/numberFormat';
import { getDataExtents, hasOutOfRangePoints } from '../../workspace/projectData';
import { selectColumnFormats } from '../../workspace/selectors';
import { ColumnHeadings, DataRow, OutOfRangeNote, SeriesHeading } from './TableRows';
import { createTableItems } from './tableItems';

const ROW_HEIGHT_DP = 38;
const INDEX_WIDTH_DP = 44;

/** Returns the width at which the longest number fits its column; a narrower table scrolls. */
function computeMinWidth({ series, axes }, formats, fontScale) {
  const extents = getDataExtents(series, axes);
  const lengths = ['x', 'y'].flatMap(kind =>
    Object.values(extents[kind]).map(value => formatNumber(value, formats[kind]).length),
  );
  const columnWidth = Math.max(...lengths) * DIGIT_WIDTH_EM * TEXT_STYLES.number.fontSize;
  return (INDEX_WIDTH_DP + 2 * columnWidth) * fontScale + 2 * (SPACING.lg + SPACING.md);
}

export function DataTable({ project }) {
  const formats = useSelector(selectColumnFormats);
  const { fontScale } = useWindowDimensions();
  const items = useMemo(() => createTableItems(project), [project]);
  const layout = useMemo(
    () => ({
      rowHeight: Math.round(ROW_HEIGHT_DP * fontScale),
      indexWidth: INDEX_WIDTH_DP * fontScale,
    }),
    [fontScale],
  );

  const renderItem = ({ item: { series, row, rowNumber } }) =>
    series ? (
      <SeriesHeading series={series} layout={layout} />
    ) : (
      <DataRow row={row} rowNumber={rowNumber} formats={formats} layout={layout} />
    );

  return (
    <View style={styles.column}>
      <Card style={styles.fill}>
        <ScrollView
          horizontal
          bounces={false}
          contentContainerStyle={[
            styles.scrollContent,
            { minWidth: computeMinWidth(project, formats, fontScale) },
          ]}
        >
          <View style={styles.fill}>
            <ColumnHeadings axes={project.axes} layout={layout} />
            <VirtualizedList
              testID="data-table"
              tabIndex={0}
              data={items}
              extraData={formats}
              getItem={(data, index) => data.getItem(index)}
              getItemCount={data => data.itemCount}
              getItemLayout={(_data, index) => ({
                index,
                length: layout.rowHeight,
                offset: index * layout.rowHeight,
              })}
              initialNumToRender={20}
              windowSize={5}
              renderItem={renderItem}
            />
          </View>
        </ScrollView>
        {hasOutOfRangePoints(project) && <OutOfRangeNote />}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...CONTENT_COLUMN_STYLE, flex: 1, paddingVertical: SPACING.md },
  fill: { flex: 1 },
  scrollContent: { width: '100%' },
});
