// Each loader resolves to { uri, bitmap }, or null if the image is lost.
import { DEFAULT_GEOMETRY } from '../measure/geometry';
import { isSameGeometry } from '../measure/reviseGeometry';
import { createImageBaseName, removeImages } from './imageFiles';
import { getWorkingProjection } from './project';
import { selectProject } from './selectors';
import { setWorkingImage } from './workspaceSlice';

function loadImage(name) {
  return async (_dispatch, _getState, { bitmapCache, services }) => {
    const bitmap = await bitmapCache.loadBitmap(name);
    return bitmap && { uri: services.images.getUri(name), bitmap };
  };
}

function flattenWorkingImage(project) {
  return async (dispatch, getState, { bitmapCache, services: { images } }) => {
    const name = `${createImageBaseName(project.id)}.png`;
    let isAdopted = false;
    try {
      const projection = getWorkingProjection(project);
      const bitmap = await bitmapCache.flattenImage(project.imagePath, projection, name);
      // The user may have closed the project or changed its geometry meanwhile.
      const current = selectProject(getState());
      isAdopted =
        bitmap !== null &&
        current?.imagePath === project.imagePath &&
        isSameGeometry(current.geometry, project.geometry);
      if (!isAdopted) {
        return null;
      }
      dispatch(setWorkingImage(name));
      return { uri: images.getUri(name), bitmap };
    } finally {
      if (!isAdopted) {
        await removeImages(images, [name]);
      }
    }
  };
}

export function loadSourceImage() {
  return (dispatch, getState) => dispatch(loadImage(selectProject(getState()).imagePath));
}

/** Flattens the working image from the source if it is outdated, missing or unreadable. */
export function loadWorkingImage() {
  return async (dispatch, getState) => {
    const project = selectProject(getState());
    if (isSameGeometry(project.geometry, DEFAULT_GEOMETRY)) {
      return dispatch(loadImage(project.imagePath));
    }
    const stored =
      project.workingImagePath && (await dispatch(loadImage(project.workingImagePath)));
    return stored ?? dispatch(flattenWorkingImage(project));
  };
}

export function releaseImage() {
  return (_dispatch, _getState, { bitmapCache }) => bitmapCache.releaseBitmap();
}
