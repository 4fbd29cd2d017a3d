import { useState } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Text, useTheme } from 'react-native-paper';
import { Icon } from '../../components/Icon';
import { createStylesHook } from '../../components/theme/createStylesHook';
import { PRESSED_STYLE, RADIUS, SPACING } from '../../components/theme/tokens';
import { PROJECT_ACTIONS } from './projectActions';

const ACTIONS_WIDTH_DP = 240;
const MAX_LABEL_FONT_SCALE = 1.2;

/** Reveals the project actions when `renderRow(isRevealed)` is swiped to the left. */
export function SwipeActions({ onAction, renderRow }) {
  const styles = useStyles();
  const { colors } = useTheme();
  // Covered buttons are not rendered, so that a screen reader does not find them.
  const [isRevealed, setIsRevealed] = useState(false);

  function renderAction({ type, label, icon, isDestructive }, swipeable) {
    const color = isDestructive ? colors.onErrorContainer : colors.primary;
    return (
      <Pressable
        key={type}
        role="button"
        aria-label={label}
        style={({ pressed }) => [
          styles.action,
          isDestructive && styles.destructive,
          pressed && PRESSED_STYLE,
        ]}
        onPress={() => {
          swipeable.close();
          onAction(type);
        }}
      >
        <Icon name={icon} color={color} />
        <Text variant="caption" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE} style={{ color }}>
          {label}
        </Text>
      </Pressable>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      rightThreshold={ACTIONS_WIDTH_DP / 4}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={(_progress, _translation, swipeable) => (
        <View style={styles.actions}>
          {isRevealed && PROJECT_ACTIONS.map(action => renderAction(action, swipeable))}
        </View>
      )}
    >
      {renderRow(isRevealed)}
    </Swipeable>
  );
}

const useStyles = createStylesHook(colors => ({
  actions: {
    flexDirection: 'row',
    gap: SPACING.xs,
    width: ACTIONS_WIDTH_DP,
    paddingLeft: SPACING.xs,
  },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primaryContainer,
  },
  destructive: { backgroundColor: colors.errorContainer },
}));
