// The sheet's promise may never settle, so the lock is also released this long after it was opened.
const LOCK_TIMEOUT_MS = 2000;

/**
 * Returns `shareFile(prepareFile)`, which ignores calls while an earlier one holds the lock.
 * `prepareFile` resolves to { fileName, text }. Once `isActive()` is false, no sheet opens.
 */
export function createShareFlow({ share, isActive, onBusyChange, onFailure }) {
  let lockOwner = null;

  return async function shareFile(prepareFile) {
    if (lockOwner) {
      return;
    }
    const attempt = Symbol('share attempt');
    lockOwner = attempt;
    onBusyChange(true);

    // A sheet that settles late must not release the lock of a newer attempt.
    function releaseLock() {
      if (lockOwner === attempt) {
        lockOwner = null;
        onBusyChange(false);
      }
    }

    let lockTimeout;
    try {
      const { fileName, text } = await prepareFile();
      const path = await share.writeExport(fileName, text);
      if (isActive()) {
        onBusyChange(false);
        lockTimeout = setTimeout(releaseLock, LOCK_TIMEOUT_MS);
        await share.openSheet(path);
      }
    } catch {
      onFailure();
    } finally {
      clearTimeout(lockTimeout);
      releaseLock();
    }
  };
}
