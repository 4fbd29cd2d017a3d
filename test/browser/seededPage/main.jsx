// The browser preview for tests, screenshots and benchmarks: it stores projects before it starts.
import { createRoot } from 'react-dom/client';
import { createBrowserServices } from '../../../dev/createBrowserServices';
import { loadFonts } from '../../../dev/loadFonts';
import { preventBrowserGestures } from '../../../dev/preventBrowserGestures';
import '../../../dev/preview.css';
import { renderSamplePlot } from '../../../dev/samples/renderSamplePlot';
import { App } from '../../../src/App';
import { createRepository } from '../../../src/features/workspace/db/repository';

const parameters = new URLSearchParams(location.search);
const [{ services, fileSystem, CanvasKit }] = await Promise.all([
  createBrowserServices(parameters),
  loadFonts(),
]);

let adapterPromise;
const databaseAdapter = {
  openAdapter: options => (adapterPromise ??= services.databaseAdapter.openAdapter(options)),
};

/** Stores `projects`, which share one image size, each with the level sample plot as its image. */
async function storeProjects(projects) {
  const repository = createRepository(databaseAdapter);
  await repository.openDatabase();
  const blob = await renderSamplePlot(
    { width: projects[0].imageWidth, height: projects[0].imageHeight },
    0,
  );
  const bytes = new Uint8Array(await blob.arrayBuffer());
  const directory = `${fileSystem.DocumentDirectoryPath}/images`;
  await fileSystem.mkdir(directory);
  for (const project of projects) {
    fileSystem.entries.set(`${directory}/${project.imagePath}`, bytes);
    await repository.saveProject(null, project);
  }
}

function mountApp() {
  createRoot(document.getElementById('root')).render(
    <App services={{ ...services, databaseAdapter }} />,
  );
}

preventBrowserGestures();
window.harness = { parameters, services, CanvasKit, storeProjects, mountApp };
