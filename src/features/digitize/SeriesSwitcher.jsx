import { useCallback } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { IconButton } from '../../components/IconButton';
import { SPACING } from '../../components/theme/tokens';
import { useLayoutSize } from '../../components/useLayoutSize';
import { selectActiveSeries, selectSeriesList } from '../workspace/selectors';
import { setActiveSeries } from '../workspace/workspaceSlice';
import { addSeriesWithinLimit } from './digitizeThunks';

const TYPICAL_CHIP_WIDTH_DP = 118;

export function SeriesSwitcher() {
  const dispatch = useDispatch();
  const { fontScale } = useWindowDimensions();
  const [size, onLayout] = useLayoutSize();
  const seriesList = useSelector(selectSeriesList);
  const activeId = useSelector(state => selectActiveSeries(state).id);
  const handleSelect = useCallback(id => dispatch(setActiveSeries(id)), [dispatch]);

  const chips = seriesList.map(({ id, label, color, points }) => ({
    id,
    label,
    suffix: `· ${points.length}`,
    dotColor: color,
  }));
  const isOverflowing =
    size !== null && (chips.length + 1) * TYPICAL_CHIP_WIDTH_DP * fontScale > size.width;
  const newSeriesProps = {
    icon: 'plus',
    label: 'New series',
    onPress: () => dispatch(addSeriesWithinLimit()),
  };

  return (
    <View style={styles.row} onLayout={onLayout}>
      <ChipRow chips={chips} selectedId={activeId} style={styles.chips} onSelect={handleSelect} />
      {isOverflowing ? (
        <IconButton variant="tonal" {...newSeriesProps} />
      ) : (
        <Chip {...newSeriesProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  chips: { flexGrow: 1, flexBasis: 0 },
});
