import { useState, useSyncExternalStore } from 'react';

function createDraftStore() {
  let draft = null;
  const listeners = new Set();
  return {
    getDraft: () => draft,
    setDraft(nextDraft) {
      draft = nextDraft;
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Holds the edit in progress outside React state, so that a move renders only its subscribers. */
export function useDraftStore() {
  return useState(createDraftStore)[0];
}

export function useDraft(draftStore) {
  return useSyncExternalStore(draftStore.subscribe, draftStore.getDraft);
}
