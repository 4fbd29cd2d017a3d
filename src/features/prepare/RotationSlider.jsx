import Slider from '@react-native-community/slider';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Chip } from '../../components/Chip';
import { SPACING, TOUCH_TARGET_DP } from '../../components/theme/tokens';
import { MAX_ROTATION_DEG } from '../measure/geometry';
import { formatAngle } from './describeAlignment';

const STEP_DEG = 0.1;

// The slider treats a value of 0 as unset, so its range is shifted to exclude 0.
const SLIDER_OFFSET_DEG = 2 * MAX_ROTATION_DEG;

const toRotation = sliderValue =>
  Math.round((sliderValue - SLIDER_OFFSET_DEG) / STEP_DEG) * STEP_DEG;

/** Calls `onPreview` while the thumb moves, and `onChange` on its release or a button press. */
export function RotationSlider({ rotationDeg, onPreview, onChange }) {
  const { colors } = useTheme();
  const isSliding = useRef(false);

  function handleValueChange(value) {
    if (isSliding.current) {
      onPreview(toRotation(value));
    } else if (Math.abs(toRotation(value) - rotationDeg) > 0.75 * STEP_DEG) {
      // A screen reader changes the value without sliding. A smaller change is only the slider
      // rounding `rotationDeg` to its step.
      onChange(toRotation(value));
    }
  }

  function handleSlidingComplete(value) {
    isSliding.current = false;
    onChange(toRotation(value));
  }

  return (
    <View style={styles.row}>
      <Chip label="−0.1°" onPress={() => onChange(rotationDeg - STEP_DEG)} />
      <Slider
        accessibilityLabel="Rotation"
        accessibilityValue={{ text: formatAngle(rotationDeg) }}
        aria-valuemin={-MAX_ROTATION_DEG}
        aria-valuemax={MAX_ROTATION_DEG}
        aria-valuenow={Math.round(rotationDeg)}
        aria-valuetext={formatAngle(rotationDeg)}
        minimumValue={SLIDER_OFFSET_DEG - MAX_ROTATION_DEG}
        maximumValue={SLIDER_OFFSET_DEG + MAX_ROTATION_DEG}
        step={STEP_DEG}
        value={SLIDER_OFFSET_DEG + rotationDeg}
        minimumTrackTintColor={colors.fieldBorder}
        maximumTrackTintColor={colors.fieldBorder}
        thumbTintColor={colors.primary}
        style={styles.slider}
        onSlidingStart={() => (isSliding.current = true)}
        onValueChange={handleValueChange}
        onSlidingComplete={handleSlidingComplete}
      />
      <Chip label="+0.1°" onPress={() => onChange(rotationDeg + STEP_DEG)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  slider: { flex: 1, height: TOUCH_TARGET_DP },
});
