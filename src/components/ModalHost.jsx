import { StyleSheet, View } from 'react-native';
import { Portal, useTheme } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoider } from './KeyboardAvoider';
import { RADIUS, SPACING } from './theme/tokens';
import { useLayoutSize } from './useLayoutSize';

const MAX_WIDTH_DP = 440;

/**
 * Shows `renderModal(surfaceStyle)` over the app and above the keyboard. The style's sizes are
 * absolute, because on iOS Paper splits a surface's style between two views, which breaks relative ones.
 */
export function ModalHost({ renderModal }) {
  const { colors } = useTheme();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [size, onLayout] = useLayoutSize();
  const { width, height } = size ?? frame;
  const surfaceStyle = {
    alignSelf: 'center',
    width: Math.min(MAX_WIDTH_DP, width - 2 * SPACING.lg),
    maxHeight: height - insets.top - insets.bottom - 2 * SPACING.sm,
    marginVertical: 0,
    marginHorizontal: 0,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  };
  return (
    <Portal>
      <KeyboardAvoider>
        <View style={styles.fill} onLayout={onLayout}>
          {renderModal(surfaceStyle)}
        </View>
      </KeyboardAvoider>
    </Portal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
