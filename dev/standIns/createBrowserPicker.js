import { renderSamplePlot } from '../samples/renderSamplePlot';

const PICKER_DIRECTORY = '/picker';

const createPickerError = code => Object.assign(new Error(code), { code });

function openFileChooser() {
  return new Promise((resolve, reject) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => reject(createPickerError('E_PICKER_CANCELLED')));
    input.click();
  });
}

/** A stand-in for the image picker: the library is the file chooser, the camera a sample plot. */
export function createBrowserPicker(fileSystem, deniedSources) {
  async function pickImage(source, getBlob) {
    if (deniedSources.includes(source)) {
      throw createPickerError(`E_NO_${source.toUpperCase()}_PERMISSION`);
    }
    const blob = await getBlob();
    const path = `${PICKER_DIRECTORY}/${crypto.randomUUID()}`;
    fileSystem.entries.set(PICKER_DIRECTORY, null);
    fileSystem.entries.set(path, new Uint8Array(await blob.arrayBuffer()));
    return { path: `file://${path}`, mime: blob.type };
  }

  return {
    openPicker: () => pickImage('library', openFileChooser),
    openCamera: () => pickImage('camera', renderSamplePlot),
    clean: () => fileSystem.unlink(PICKER_DIRECTORY),
  };
}
