export const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/Curvelift/Images.xcassets';

const ANDROID_SCALES_BY_DENSITY = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];

const LEGACY_ICON_SIZE_DP = 48;
const ADAPTIVE_ICON_SIZE_DP = 108;
const LAUNCH_ICON_SIZE_DP = 112;
const SPLASH_ICON_SIZE_DP = 240;

// Each variant is a style sheet for the #background and #mark elements of assets/icon.svg.
const SQUARE_CSS = '';
const ROUNDED_CSS = '#background { rx: 22.5%; }';
// Android may mask everything outside a central circle, 66/108 of the layer in diameter.
const FOREGROUND_CSS = `
  #background { display: none; }
  #mark { transform: scale(0.6); transform-origin: center; }`;

function listAndroidTargets([density, scale]) {
  const mipmapDirectory = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}`;
  const drawableDirectory = `${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}`;
  return [
    {
      path: `${mipmapDirectory}/ic_launcher.png`,
      sizePx: LEGACY_ICON_SIZE_DP * scale,
      css: ROUNDED_CSS,
    },
    {
      path: `${mipmapDirectory}/ic_launcher_foreground.png`,
      sizePx: ADAPTIVE_ICON_SIZE_DP * scale,
      css: FOREGROUND_CSS,
    },
    {
      path: `${drawableDirectory}/launch_icon.png`,
      sizePx: LAUNCH_ICON_SIZE_DP * scale,
      css: ROUNDED_CSS,
    },
    {
      path: `${drawableDirectory}/splash_foreground.png`,
      sizePx: SPLASH_ICON_SIZE_DP * scale,
      css: FOREGROUND_CSS,
    },
  ];
}

/** Every PNG to render, as { path, sizePx, css }. `path` is relative to the project root. */
export const TARGETS = [
  { path: 'assets/icon.png', sizePx: 192, css: SQUARE_CSS },
  ...Object.entries(ANDROID_SCALES_BY_DENSITY).flatMap(listAndroidTargets),
  // Xcode derives every iPhone and iPad size from this image.
  { path: `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`, sizePx: 1024, css: SQUARE_CSS },
  ...IOS_SCALES.map(scale => ({
    path: `${IOS_ASSET_DIRECTORY}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
    sizePx: LAUNCH_ICON_SIZE_DP * scale,
    css: ROUNDED_CSS,
  })),
];
