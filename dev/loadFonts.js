import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

const appFontUrls = import.meta.glob('../assets/fonts/*.ttf', { eager: true, import: 'default' });

/** Registers each font under its file name, as the phones do. */
export async function loadFonts() {
  const urlsByPath = { ...appFontUrls, 'MaterialDesignIcons.ttf': iconFontUrl };
  const faces = Object.entries(urlsByPath).map(
    ([path, url]) => new FontFace(/([^/]+)\.ttf$/.exec(path)[1], `url(${url})`),
  );
  faces.forEach(face => document.fonts.add(face));
  await Promise.all(faces.map(face => face.load()));
}
