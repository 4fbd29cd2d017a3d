import { useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DeleteDialog } from '../../components/DeleteDialog';
import { CONTENT_COLUMN_STYLE, SPACING } from '../../components/theme/tokens';
import { ProjectRow } from './ProjectRow';
import { RenameDialog } from './RenameDialog';
import { deleteProject, duplicateProject, openProject, renameProject } from './projectThunks';

// Lets the last row scroll clear of the "New plot" button.
const BOTTOM_PADDING_DP = 96;

/** `list` is the result of `useProjectList`. */
export function ProjectList({ list }) {
  const { summaries, busyId, loadNextPage, runOperation } = list;
  const insets = useSafeAreaInsets();
  // { type: 'rename' | 'delete', id, name }, or null.
  const [dialog, setDialog] = useState(null);

  const handleAction = useCallback(
    (type, { id, name }) => {
      if (type === 'open') {
        runOperation(id, openProject(id), "This plot couldn't be opened");
      } else if (type === 'duplicate') {
        runOperation(
          id,
          duplicateProject(id),
          "The plot couldn't be duplicated. Storage may be full.",
        );
      } else {
        setDialog({ type, id, name });
      }
    },
    [runOperation],
  );

  function confirmDialog(thunk, failureMessage) {
    setDialog(null);
    runOperation(dialog.id, thunk, failureMessage);
  }

  return (
    <>
      <FlatList
        testID="project-list"
        data={summaries}
        extraData={busyId}
        initialNumToRender={7}
        windowSize={3}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + BOTTOM_PADDING_DP },
        ]}
        renderItem={({ item }) => (
          <ProjectRow summary={item} isBusy={item.id === busyId} onAction={handleAction} />
        )}
        onEndReached={loadNextPage}
      />
      {dialog?.type === 'rename' && (
        <RenameDialog
          currentName={dialog.name}
          onCancel={() => setDialog(null)}
          onRename={name =>
            confirmDialog(renameProject(dialog.id, name), "The plot couldn't be renamed")
          }
        />
      )}
      {dialog?.type === 'delete' && (
        <DeleteDialog
          name={dialog.name}
          message="Its picture and points will be removed. This can't be undone."
          onCancel={() => setDialog(null)}
          onDelete={() => confirmDialog(deleteProject(dialog.id), "The plot couldn't be deleted")}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { ...CONTENT_COLUMN_STYLE, gap: SPACING.md } });
