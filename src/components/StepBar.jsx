import { Pressable, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { Icon } from './Icon';
import { createStylesHook } from './theme/createStylesHook';
import { FONTS, PRESSED_STYLE, RADIUS, SPACING, TOUCH_TARGET_DP } from './theme/tokens';

const BADGE_SIZE_DP = 24;
const MAX_BADGE_FONT_SCALE = 1.2;

export function StepBar({ titles, currentStep, lastReachableStep, onSelectStep }) {
  const styles = useStyles();
  const { colors } = useTheme();

  function renderStep(title, index) {
    const step = index + 1;
    const isCurrent = step === currentStep;
    const isReachable = step <= lastReachableStep;
    const isCompleted = step < lastReachableStep && !isCurrent;
    return (
      <Pressable
        key={step}
        role="button"
        aria-label={`Step ${step}: ${title}`}
        aria-current={isCurrent ? 'step' : undefined}
        accessibilityState={{ selected: isCurrent }}
        disabled={!isReachable}
        style={({ pressed }) => [styles.step, pressed && PRESSED_STYLE]}
        onPress={() => onSelectStep(step)}
      >
        <View style={[styles.connector, step === 1 && styles.hidden]} />
        <View style={[styles.badge, isReachable && styles.reachable, isCurrent && styles.current]}>
          {isCompleted ? (
            <Icon name="check" size={14} color={colors.primary} />
          ) : (
            <Text
              variant="caption"
              maxFontSizeMultiplier={MAX_BADGE_FONT_SCALE}
              style={[
                styles.number,
                isReachable && styles.reachableNumber,
                isCurrent && styles.currentNumber,
              ]}
            >
              {step}
            </Text>
          )}
        </View>
        <View style={[styles.connector, step === titles.length && styles.hidden]} />
      </Pressable>
    );
  }

  return <View style={styles.bar}>{titles.map(renderStep)}</View>;
}

const useStyles = createStylesHook(colors => ({
  bar: { flexDirection: 'row', paddingHorizontal: SPACING.sm },
  step: { flex: 1, flexDirection: 'row', alignItems: 'center', height: TOUCH_TARGET_DP },
  connector: { flex: 1, height: 1, backgroundColor: colors.divider },
  hidden: { opacity: 0 },
  badge: {
    width: BADGE_SIZE_DP,
    height: BADGE_SIZE_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.pill,
  },
  reachable: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
  current: { borderColor: colors.primary, backgroundColor: colors.primary },
  number: { color: colors.mutedText },
  reachableNumber: { color: colors.primary, fontFamily: FONTS.semiBold },
  currentNumber: { color: colors.onPrimary },
}));
