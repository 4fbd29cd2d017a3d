import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from './Screen';
import { StepPanel } from './StepPanel';
import { useLayoutSize } from './useLayoutSize';

// From this width, a phone on its side or a tablet, the panel is beside the content.
const MIN_SIDE_BY_SIDE_WIDTH_DP = 560;

// Below these heights, which only an open keyboard causes, the step bar gives way to the panel.
const MIN_STACKED_HEIGHT_DP = 460;
const MIN_SIDE_BY_SIDE_HEIGHT_DP = 260;

/** The layout of every step: header, step bar, content, and a panel if there is a `footer`. */
export function StepScreen({ header, stepBar, banner, panel, footer, hasCanvas = true, children }) {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [size, onLayout] = useLayoutSize();
  const { height } = size ?? frame;
  const isWide = frame.width >= MIN_SIDE_BY_SIDE_WIDTH_DP;
  const isBeside = isWide && Boolean(panel) && (hasCanvas || frame.width > frame.height);
  const isShort = height < (isWide ? MIN_SIDE_BY_SIDE_HEIGHT_DP : MIN_STACKED_HEIGHT_DP);
  // An open keyboard covers the bottom inset.
  const bottomInset = Math.max(0, insets.bottom - (frame.height - height));

  return (
    <Screen style={isBeside && styles.row} onLayout={onLayout}>
      <View style={[styles.main, !footer && { paddingBottom: bottomInset }]}>
        {header}
        {!isShort && stepBar}
        <View style={styles.main}>{children}</View>
        {banner}
      </View>
      {footer && (
        <StepPanel
          isBeside={isBeside}
          mayFillScreen={isShort}
          bottomInset={bottomInset}
          footer={footer}
        >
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
