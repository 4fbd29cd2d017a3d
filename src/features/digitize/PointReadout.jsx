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

// The longest numbers that fit on one line of a small phone's column, at the two larger sizes.
const MAX_LARGE_TEXT_LENGTH = 9;
const MAX_MEDIUM_TEXT_LENGTH = 12;

function getSizeStyle(textLength) {
  if (textLength <= MAX_LARGE_TEXT_LENGTH) {
    return null;
  }
  return textLength <= MAX_MEDIUM_TEXT_LENGTH ? styles.medium : styles.small;
}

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
  const sizeStyle = getSizeStyle(Math.max(...columns.map(({ text }) => text.length)));

  return columns.map(({ kind, text }) => (
    <View key={kind} accessible style={styles.column}>
      <MutedText numberOfLines={1}>{formatAxisHeading(axes[kind])}</MutedText>
      <Text
        variant="largeNumber"
        numberOfLines={sizeStyle === styles.small ? 2 : 1}
        adjustsFontSizeToFit
        testID={`readout-${kind}`}
        style={sizeStyle}
      >
        {text}
      </Text>
    </View>
  ));
}

// Every size takes the same height, the smallest in two lines, so that the panel keeps its height.
const { lineHeight } = TEXT_STYLES.largeNumber;

const styles = StyleSheet.create({
  column: { flex: 1 },
  medium: { fontSize: TEXT_STYLES.number.fontSize },
  small: { fontSize: lineHeight / 2 - 1, lineHeight: lineHeight / 2, minHeight: lineHeight },
});
