import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

/** A drawing the size of the canvas. Each layer redraws on its own. */
export function SvgLayer({ size, testID, children }) {
  return (
    <Svg width={size.width} height={size.height} style={styles.layer} testID={testID}>
      {children}
    </Svg>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', left: 0, top: 0 } });
