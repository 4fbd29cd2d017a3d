import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from './Chip';
import { SPACING } from './theme/tokens';
import { useLayoutSize } from './useLayoutSize';

// How much of the previous chip stays in view, to show that the row scrolls.
const PREVIOUS_CHIP_VISIBLE_DP = 32;

const RowChip = memo(function RowChip({ id, onSelect, onMeasure, ...chipProps }) {
  return (
    <Chip
      onPress={() => onSelect(id)}
      onLayout={event => onMeasure(id, event.nativeEvent.layout)}
      {...chipProps}
    />
  );
});

/**
 * A scrolling row of chips that keeps the selected one in view. Each of `chips` is { id } plus the
 * props of a `Chip`.
 */
export function ChipRow({ chips, selectedId, style, onSelect }) {
  const [size, onLayout] = useLayoutSize();
  const scrollView = useRef(null);
  const [widthsById, setWidthsById] = useState({});
  const handleMeasure = useCallback(
    (id, { width }) => setWidthsById(widths => ({ ...widths, [id]: width })),
    [],
  );
  const selectedOffset = chips
    .slice(
      0,
      chips.findIndex(({ id }) => id === selectedId),
    )
    .reduce((offset, { id }) => offset + (widthsById[id] ?? 0) + SPACING.sm, 0);

  useEffect(() => {
    scrollView.current.scrollTo({ x: Math.max(0, selectedOffset - PREVIOUS_CHIP_VISIBLE_DP) });
  }, [selectedOffset, size]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, style]}
      contentContainerStyle={styles.content}
      onLayout={onLayout}
    >
      {chips.map(chip => (
        <RowChip
          key={chip.id}
          isSelected={chip.id === selectedId}
          onSelect={onSelect}
          onMeasure={handleMeasure}
          {...chip}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.sm },
});
