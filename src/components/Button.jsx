import { StyleSheet } from 'react-native';
import { Button as PaperButton, useTheme } from 'react-native-paper';
import { Spinner } from './Spinner';
import { BUTTON_HEIGHT_DP, SPACING } from './theme/tokens';

const renderSpinner = ({ color }) => <Spinner label="Working" color={color} />;

/** `mode` is 'contained' for a screen's main action, 'outlined' or 'text'. */
export function Button({
  label,
  icon,
  mode = 'contained',
  isBusy,
  isDestructive,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const shownIcon = isBusy ? renderSpinner : icon;
  return (
    <PaperButton
      mode={mode}
      icon={shownIcon}
      accessibilityLabel={label}
      textColor={isDestructive ? colors.error : undefined}
      style={[styles.button, style]}
      contentStyle={[styles.content, shownIcon && styles.contentWithIcon]}
      {...props}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: BUTTON_HEIGHT_DP / 2 },
  content: { minHeight: BUTTON_HEIGHT_DP },
  contentWithIcon: { paddingLeft: SPACING.xs },
});
