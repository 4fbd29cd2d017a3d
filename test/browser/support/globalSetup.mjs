import { startPreviewServer } from './startPreviewServer.mjs';

export default async function startServers() {
  const appServer = await startPreviewServer('dev', 'test-app');
  const seededServer = await startPreviewServer('test/browser/seededPage', 'test-seeded');
  globalThis.previewServers = [appServer, seededServer];
  process.env.APP_URL = appServer.url;
  process.env.SEEDED_APP_URL = seededServer.url;
}
