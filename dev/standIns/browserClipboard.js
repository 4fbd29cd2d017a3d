let writtenText = Promise.resolve('');

/** Reads back the last successful write, since reading the real clipboard would prompt the user. */
export const browserClipboard = {
  setString(text) {
    writtenText = navigator.clipboard.writeText(text).then(
      () => text,
      () => '',
    );
  },
  getString: () => writtenText,
};
