// Operations on closed projects. Each rejects on failure, leaving the stored projects as they were.
import { createId } from '../device/createId';
import { createImageBaseName, removeImagesByPrefix } from '../workspace/imageFiles';
import { MAX_PROJECT_NAME_LENGTH } from '../workspace/textRules';
import { showProject } from '../workspace/workspaceSlice';

const COPY_SUFFIX = ' (copy)';

export function listProjects(limit) {
  return async (_dispatch, _getState, { autosave, repository }) => {
    await autosave.flushEdits();
    return repository.listSummaries(limit);
  };
}

export function openProject(id) {
  return async (dispatch, _getState, { autosave }) => {
    dispatch(showProject(await autosave.loadLatestProject(id)));
  };
}

/** A name that cannot be saved stays pending, like any other edit. */
export function renameProject(id, name) {
  return async (_dispatch, _getState, { autosave }) => {
    const project = await autosave.loadLatestProject(id);
    await autosave.enqueueEdit(project, { ...project, name });
  };
}

/** Resolves to the copy's name. A lost image stays lost, and the data is duplicated all the same. */
async function copyProjectImage(images, name, copyId) {
  const copyName = `${createImageBaseName(copyId)}${name.slice(name.lastIndexOf('.'))}`;
  if (await images.hasImage(name)) {
    await images.copyImage(name, copyName);
  }
  return copyName;
}

async function createProjectCopy(images, project, id) {
  const { name, imagePath, workingImagePath } = project;
  return {
    ...project,
    id,
    name: [...name].slice(0, MAX_PROJECT_NAME_LENGTH - COPY_SUFFIX.length).join('') + COPY_SUFFIX,
    createdAt: new Date().toISOString(),
    imagePath: await copyProjectImage(images, imagePath, id),
    workingImagePath: workingImagePath && (await copyProjectImage(images, workingImagePath, id)),
    series: project.series.map(series => ({
      ...series,
      id: createId(),
      points: series.points.map(point => ({ ...point, id: createId() })),
    })),
  };
}

export function duplicateProject(id) {
  return async (_dispatch, _getState, { autosave, repository, services: { images } }) => {
    const project = await autosave.loadLatestProject(id);
    const copyId = createId();
    try {
      await repository.saveProject(null, await createProjectCopy(images, project, copyId));
    } catch (error) {
      await removeImagesByPrefix(images, copyId);
      throw error;
    }
  };
}

export function deleteProject(id) {
  return async (_dispatch, _getState, { autosave, services: { images } }) => {
    await autosave.deleteProject(id);
    await removeImagesByPrefix(images, id);
  };
}
