import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A screen's background, clear of the top and side insets. Its content handles the bottom inset. */
export function Screen({ style, ...props }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const screenStyle = {
    flex: 1,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    backgroundColor: colors.background,
  };
  return <View style={[screenStyle, style]} {...props} />;
}
