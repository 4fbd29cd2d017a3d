import { useState } from 'react';
import { Image, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Icon } from '../../components/Icon';
import { CANVAS_COLORS } from '../../components/theme/colors';
import { createStylesHook } from '../../components/theme/createStylesHook';
import { RADIUS } from '../../components/theme/tokens';
import { useServices } from '../device/ServicesContext';

const SIZE = { width: 88, height: 72 };

export function Thumbnail({ imagePath }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { images } = useServices();
  const [failedPath, setFailedPath] = useState(null);
  return (
    <View style={styles.frame}>
      {failedPath === imagePath ? (
        <Icon name="image-off-outline" color={colors.mutedText} />
      ) : (
        <Image
          source={{ uri: images.getUri(imagePath) }}
          resizeMethod="resize"
          accessibilityIgnoresInvertColors
          style={styles.image}
          onError={() => setFailedPath(imagePath)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    ...SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.control,
  },
  image: { ...SIZE, backgroundColor: CANVAS_COLORS.paper },
}));
