import { memo } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { CANVAS_COLORS } from '../theme/colors';

/**
 * Shows `image` = { uri, width, height, projection } through `viewport`. The projection's matrix
 * may translate, rotate and scale uniformly.
 *
 * Both phones decode an image for its first layout size, so it is laid out at one physical pixel per
 * image pixel and is fitted and zoomed by transforms only.
 */
export const ProjectedImage = memo(function ProjectedImage({ image, viewport, testID, onError }) {
  const pixelRatio = PixelRatio.get();
  const toLayoutSize = (width, height) => ({
    width: width / pixelRatio,
    height: height / pixelRatio,
  });
  const { matrix, width, height, sourceClip: clip } = image.projection;
  const [a, b, translateX, c, d, translateY] = matrix;

  const contentStyle = {
    ...toLayoutSize(width, height),
    transform: [
      { translateX: viewport.offsetXDp },
      { translateY: viewport.offsetYDp },
      { scale: viewport.scale * pixelRatio },
    ],
  };
  const clipStyle = {
    ...toLayoutSize(clip.w, clip.h),
    transform: [
      { translateX: (a * clip.x + b * clip.y + translateX) / pixelRatio },
      { translateY: (c * clip.x + d * clip.y + translateY) / pixelRatio },
      { rotate: `${Math.atan2(c, a)}rad` },
      { scale: Math.hypot(a, c) },
    ],
  };
  const imageStyle = {
    ...toLayoutSize(image.width, image.height),
    left: -clip.x / pixelRatio,
    top: -clip.y / pixelRatio,
  };

  return (
    <View testID={testID} style={[styles.layer, styles.paper, contentStyle]}>
      <View style={[styles.layer, styles.clip, clipStyle]}>
        <Image
          source={{ uri: image.uri }}
          resizeMethod="none"
          resizeMode="stretch"
          fadeDuration={0}
          accessibilityIgnoresInvertColors
          style={[styles.layer, imageStyle]}
          onError={onError}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
  paper: { backgroundColor: CANVAS_COLORS.paper },
  clip: { overflow: 'hidden' },
});
