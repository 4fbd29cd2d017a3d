// Android passes the text through a shared buffer of about 1 MB, and fails silently beyond it.
const ANDROID_MAX_TEXT_LENGTH = 200_000;
const FIRST_ANDROID_API_WITH_CONFIRMATION = 33;

/** The clipboard, over `@react-native-clipboard/clipboard`. */
export function createClipboard(Clipboard, Platform) {
  const isAndroid = Platform.OS === 'android';
  return {
    isConfirmedBySystem: isAndroid && Platform.Version >= FIRST_ANDROID_API_WITH_CONFIRMATION,

    /** Resolves to 'copied', 'tooLarge' or 'failed'. */
    async copyText(text) {
      if (isAndroid && text.length > ANDROID_MAX_TEXT_LENGTH) {
        return 'tooLarge';
      }
      try {
        // setString reports no failure, so the text is read back.
        Clipboard.setString(text);
        return (await Clipboard.getString()) === text ? 'copied' : 'failed';
      } catch {
        return 'failed';
      }
    },
  };
}
