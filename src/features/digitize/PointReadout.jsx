import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { useDraft } from '../../components/ImageCanvas/draftStore';
import { MutedText } from '../../components/MutedText';
import { TEXT_STYLES } from '../../components/theme/tokens';
import { formatNumber } from '../measure/numberFormat';
import { buildRows, formatAxisHeading } from '../measure/tableRows';
import { toWorkingPoint } from '../workspace/marking/placement';
import { selectAxes, selectColumnFormats, selectSelectedPoint } from '../workspace/selectors';

// Longer numbers do not fit a small phone's column at the large size.
const MAX_LARGE_NUMBER_LENGTH = 9;

/** The data values under the contact, or else of the selected point. */
export function PointReadout({ draftStore }) {
  const axes = useSelector(selectAxes);
  const formats = useSelector(selectColumnFormats);
  const selectedPoint = useSelector(selectSelectedPoint);
  const draft = useDraft(draftStore);

  const point = draft ? toWorkingPoint(draft.position) : selectedPoint;
  const [row] = buildRows(point ? [point] : [], axes, true);
  const columns = ['x', 'y'].map(kind => ({
    kind,
    text: row ? formatNumber(row[kind], formats[kind]) : '–',
  }));
  const isLong = columns.some(({ text }) => text.length > MAX_LARGE_NUMBER_LENGTH);

  return columns.map(({ kind, text }) => (
    <View key={kind} accessible style={styles.column}>
      <MutedText numberOfLines={1}>{formatAxisHeading(axes[kind])}</MutedText>
      <Text
        variant={isLong ? 'number' : 'largeNumber'}
        numberOfLines={1}
        adjustsFontSizeToFit
        testID={`readout-${kind}`}
        style={styles.value}
      >
        {text}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  // The same at both sizes, so that the panel keeps its height.
  value: { lineHeight: TEXT_STYLES.largeNumber.lineHeight },
});
