/** The operating system, over React Native's own modules. Listeners return a { remove } handle. */
export function createSystem({ AppState, BackHandler, Linking }, locale) {
  return {
    openSettings: () => Linking.openSettings(),

    /** `listener` returns true if it handled Android's Back button. */
    addBackListener: listener => BackHandler.addEventListener('hardwareBackPress', listener),

    /** Ignores iOS's 'inactive' state, which a permission prompt causes without leaving the app. */
    addForegroundListener(listener) {
      let wasInBackground = false;
      return AppState.addEventListener('change', appState => {
        if (appState === 'background') {
          wasInBackground = true;
        } else if (appState === 'active' && wasInBackground) {
          wasInBackground = false;
          listener();
        }
      });
    },

    /** True if `locale`, by default the device's, writes 1.5 as "1,5". */
    usesDecimalComma: () => new Intl.NumberFormat(locale).format(1.5).includes(','),
  };
}
