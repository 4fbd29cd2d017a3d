import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../device/ServicesContext';
import { deletePoint, undoEdit } from '../workspace/workspaceSlice';

/** Returns a function that deletes the point with an id, and offers Undo in a notice. */
export function useDeletePoint() {
  const store = useStore();
  const { notices } = useServices();

  return useCallback(
    id => {
      store.dispatch(deletePoint(id));
      notices.showNotice('Point deleted', {
        label: 'Undo',
        onPress: () => store.dispatch(undoEdit()),
      });

      // After any later edit, the notice's Undo would revert that edit instead.
      const { undoStack } = store.getState().workspace;
      const unsubscribe = store.subscribe(() => {
        if (store.getState().workspace.undoStack !== undoStack) {
          unsubscribe();
          notices.dismissNotice();
        }
      });
    },
    [store, notices],
  );
}
