import { startPreviewServer } from './startPreviewServer.mjs';

export default async function startServer() {
  globalThis.previewServer = await startPreviewServer('dev', 'browser-tests');
  process.env.APP_URL = globalThis.previewServer.url;
}
