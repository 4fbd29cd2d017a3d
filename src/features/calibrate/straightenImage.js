import { normalizeRotation, reviseGeometry } from '../measure/reviseGeometry';
import { getSourceSize } from '../workspace/project';
import { selectProject } from '../workspace/selectors';
import { setGeometry } from '../workspace/workspaceSlice';

/** Adds `correctionDeg` to the rotation, and carries the anchors and points along. */
export function straightenImage(correctionDeg) {
  return async (dispatch, getState, { services: { images, notices } }) => {
    const project = selectProject(getState());
    // Without the source, discarding the working image would lose the only image left.
    if (!(await images.hasImage(project.imagePath))) {
      notices.showNotice("The original picture is missing, so the plot can't be straightened");
      return;
    }
    const rotationDeg = normalizeRotation(project.geometry.rotationDeg + correctionDeg);
    const geometry = reviseGeometry(getSourceSize(project), project.geometry, { rotationDeg });
    if (selectProject(getState())?.id === project.id) {
      dispatch(setGeometry({ geometry, keepMarks: true }));
    }
  };
}
