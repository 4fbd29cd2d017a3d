import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { isSameGeometry, reviseGeometry } from '../measure/reviseGeometry';
import { getSourceSize, hasMarks } from '../workspace/project';
import { selectProject } from '../workspace/selectors';
import { ClearMarksDialog } from '../workspace/step/ClearMarksDialog';
import { setGeometry, visitStep } from '../workspace/workspaceSlice';

/**
 * The geometry that `step` shows. Edits are saved at once, unless the project has anchors or points:
 * then they stay pending until the step is left, which asks what becomes of the marks.
 */
export function useGeometryEditor(step, stepImage) {
  const dispatch = useDispatch();
  const project = useSelector(selectProject);
  const [pendingChanges, setPendingChanges] = useState({});
  const [confirmation, setConfirmation] = useState(null);

  // Without the source, a change would discard the working image, which is the only one left.
  const applyChanges = changes =>
    stepImage.status === 'missing'
      ? project.geometry
      : reviseGeometry(getSourceSize(project), project.geometry, { ...pendingChanges, ...changes });

  function editGeometry(changes) {
    if (hasMarks(project)) {
      setPendingChanges({ ...pendingChanges, ...changes });
    } else {
      dispatch(setGeometry({ geometry: applyChanges(changes), keepMarks: true }));
    }
  }

  function saveAndLeave({ finalGeometry, navigate }, keepMarks) {
    setConfirmation(null);
    setPendingChanges({});
    dispatch(setGeometry({ geometry: finalGeometry, keepMarks }));
    navigate();
  }

  function leaveStep(navigate, changes) {
    const request = { finalGeometry: applyChanges(changes), navigate };
    if (hasMarks(project) && !isSameGeometry(project.geometry, request.finalGeometry)) {
      setConfirmation(request);
    } else {
      saveAndLeave(request, true);
    }
  }

  return {
    geometry: applyChanges({}),
    editGeometry,
    leaveStep,
    completeStep: changes => leaveStep(() => dispatch(visitStep(step + 1)), changes),
    dialog: confirmation && (
      <ClearMarksDialog
        title="Change the picture?"
        onCancel={() => {
          setConfirmation(null);
          setPendingChanges({});
        }}
        onClear={() => saveAndLeave(confirmation, false)}
        onKeep={() => saveAndLeave(confirmation, true)}
      />
    ),
  };
}
