import { removeReplacedImages } from './imageFiles';

/**
 * Saves edits one transaction at a time; edits made meanwhile join the next. Edits that could not be
 * saved stay here, also after their project is closed, until a later attempt succeeds.
 */
export function createAutosave({ repository, images, onSaveSettled }) {
  // By project id: { saved, latest }, the state in the database and the state to reach.
  const pendingEdits = new Map();
  let lastFlush = Promise.resolve();

  async function saveEdit(edit) {
    const { saved, latest } = edit;
    await repository.saveProject(saved, latest);
    edit.saved = latest;
    if (edit.latest === latest) {
      pendingEdits.delete(latest.id);
    }
    await removeReplacedImages(images, saved, latest);
  }

  async function savePendingEdits() {
    let hasFailed = false;
    for (const edit of [...pendingEdits.values()]) {
      try {
        await saveEdit(edit);
      } catch {
        hasFailed = true;
      }
    }
    onSaveSettled({ hasFailed });
  }

  function flushEdits() {
    lastFlush = lastFlush.then(savePendingEdits);
    return lastFlush;
  }

  return {
    flushEdits,

    enqueueEdit(before, after) {
      const edit = pendingEdits.get(after.id) ?? { saved: before };
      edit.latest = after;
      pendingEdits.set(after.id, edit);
      return flushEdits();
    },

    /** Resolves to the latest state of a project, unsaved edits included. */
    async loadLatestProject(id) {
      await lastFlush;
      return pendingEdits.get(id)?.latest ?? repository.loadProject(id);
    },

    /** Runs in turn with the saves, so that none of them writes rows for the deleted project. */
    async deleteProject(id) {
      const deletion = lastFlush.then(async () => {
        await repository.deleteProject(id);
        pendingEdits.delete(id);
      });
      lastFlush = deletion.then(savePendingEdits, savePendingEdits);
      await deletion;
    },
  };
}

/** Hands every change of the open project to `autosave`. */
export function createAutosaveMiddleware(autosave) {
  return store => next => action => {
    const before = store.getState().workspace.project;
    const result = next(action);
    const after = store.getState().workspace.project;
    if (before !== after && before?.id === after?.id) {
      autosave.enqueueEdit(before, after);
    }
    return result;
  };
}
