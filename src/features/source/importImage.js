import { createId } from '../device/createId';
import { createImageBaseName, removeImagesByPrefix } from '../workspace/imageFiles';
import { releaseImage } from '../workspace/imageThunks';
import { createProject } from '../workspace/project';
import { selectCurrentStep, selectProject } from '../workspace/selectors';
import { selectSettings } from '../workspace/settingsSlice';
import { STEPS } from '../workspace/steps';
import { replaceImage, showProject } from '../workspace/workspaceSlice';

/**
 * Copies the picked image into app storage, and creates a project for it or replaces the open
 * project's image. Resolves to null or a refusal; a refusal leaves no project and no file.
 */
export function importImage({ path, mimeType }) {
  return async (dispatch, getState, { repository, services: { images } }) => {
    const openProjectId = selectProject(getState())?.id;
    const id = openProjectId ?? createId();
    const baseName = createImageBaseName(id);
    const isStillOnStep = () =>
      selectCurrentStep(getState()) === STEPS.source &&
      selectProject(getState())?.id === openProjectId;

    try {
      await dispatch(releaseImage());
      const image = await images.importImage({ sourcePath: path, mimeType, baseName });
      if (image.refusal) {
        return image.refusal;
      }
      if (!isStillOnStep()) {
        await removeImagesByPrefix(images, baseName);
      } else if (openProjectId) {
        dispatch(replaceImage(image));
      } else {
        const decimals = selectSettings(getState()).lastDecimals;
        const project = createProject({ id, image, decimals, date: new Date() });
        await repository.saveProject(null, project);
        dispatch(showProject(project));
      }
      return null;
    } catch {
      await removeImagesByPrefix(images, baseName);
      return 'storageFailed';
    }
  };
}
