/** Like Android's clipboard, this ignores a write without any error while `isBroken`. */
export function createClipboardStandIn() {
  const Clipboard = {
    text: '',
    isBroken: false,
    setString(text) {
      Clipboard.text = Clipboard.isBroken ? Clipboard.text : text;
    },
    getString: async () => Clipboard.text,
  };
  return Clipboard;
}

/** `current` holds the options of the snackbar on screen, or null. */
export function createSnackbarStandIn() {
  const Snackbar = {
    LENGTH_LONG: 0,
    current: null,
    show(options) {
      Snackbar.current = options;
    },
    dismiss() {
      Snackbar.current = null;
    },
  };
  return Snackbar;
}

export function createAsyncStorageStandIn() {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
  };
}
