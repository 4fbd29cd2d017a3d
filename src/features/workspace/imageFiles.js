// The lifetime of a project's image files: a new file is written, its row is committed, and only
// then is the old file removed. A removal that fails or is interrupted leaves an unreferenced file,
// which `removeOrphanImages` collects at the next start.
import { createId } from '../device/createId';

export function createImageBaseName(projectId) {
  return `${projectId}_${createId()}`;
}

function listImagePaths(project) {
  return [project.imagePath, project.workingImagePath].filter(Boolean);
}

export async function removeImages(images, names) {
  await Promise.allSettled(names.map(images.removeImage));
}

async function removeMatchingImages(images, isMatch) {
  const names = await images.listNames().catch(() => []);
  await removeImages(images, names.filter(isMatch));
}

export function removeReplacedImages(images, before, after) {
  const keptNames = listImagePaths(after);
  return removeImages(
    images,
    listImagePaths(before).filter(name => !keptNames.includes(name)),
  );
}

/** `prefix` is a project id or a base name. */
export function removeImagesByPrefix(images, prefix) {
  return removeMatchingImages(images, name => name.startsWith(prefix));
}

export async function removeOrphanImages(images, repository) {
  const referencedNames = new Set(await repository.listImagePaths());
  // An empty database may have been lost, and then the images are all that the user has left.
  if (referencedNames.size > 0) {
    await removeMatchingImages(images, name => !referencedNames.has(name));
  }
}
