import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from './Screen';
import { StepPanel } from './StepPanel';
import { useLayoutSize } from './useLayoutSize';

// From this width, a phone on its side or a tablet, the panel is beside the content.
const MIN_SIDE_BY_SIDE_WIDTH_DP = 560;

// Below these heights, which only an open keyboard causes, the step bar gives way to the panel.
const MIN_STACKED_HEIGHT_DP = 460;
const MIN_SIDE_BY_SIDE_HEIGHT_DP = 260;

/** The layout of every step: header, step bar, content, and a panel if there is a `footer`. */
export function StepScreen({ header, stepBar, banner, panel, footer, children }) {
  const isBeside = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH_DP && Boolean(panel);
  const insets = useSafeAreaInsets();
  const [size, onLayout] = useLayoutSize();
  const isWide = size !== null && size.width >= MIN_SIDE_BY_SIDE_WIDTH_DP;
  const minHeight = isWide ? MIN_SIDE_BY_SIDE_HEIGHT_DP : MIN_STACKED_HEIGHT_DP;
  const isCompact = size !== null && size.height < minHeight;

  return (
    <Screen style={isBeside && styles.row} onLayout={onLayout}>
      <View style={[styles.main, !footer && { paddingBottom: insets.bottom }]}>
        {header}
        {!isCompact && stepBar}
        <View style={styles.main}>{children}</View>
        {banner}
      </View>
      {footer && (
        <StepPanel isBeside={isBeside} isCompact={isCompact} footer={footer}>
          {panel}
        </StepPanel>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  main: { flex: 1, overflow: 'hidden' },
});
