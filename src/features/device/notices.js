import { NOTICE_COLORS } from '../../components/theme/colors';

// Clears a step's row of buttons and the largest bottom safe-area inset.
const BOTTOM_MARGIN_DP = 116;
const MAX_LINE_COUNT = 4;

// The library's long duration is under three seconds, too short to read a notice and act on it.
const ACTION_DURATION_MS = 6000;

/** Short notices, over `react-native-snackbar`. */
export function createNotices(Snackbar, { AccessibilityInfo, Keyboard, Platform }) {
  return {
    /** `action` is an optional { label, onPress }. */
    showNotice(text, action) {
      // The snackbar would open behind the keyboard.
      Keyboard.dismiss();
      Snackbar.show({
        text,
        duration: action ? ACTION_DURATION_MS : Snackbar.LENGTH_LONG,
        numberOfLines: MAX_LINE_COUNT,
        marginBottom: BOTTOM_MARGIN_DP,
        backgroundColor: NOTICE_COLORS.background,
        textColor: NOTICE_COLORS.text,
        ...(action && {
          action: { text: action.label, textColor: NOTICE_COLORS.action, onPress: action.onPress },
        }),
      });
      if (Platform.OS === 'ios') {
        AccessibilityInfo.announceForAccessibility(text);
      }
    },

    dismissNotice: () => Snackbar.dismiss(),
  };
}
