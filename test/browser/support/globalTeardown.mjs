export default function stopServer() {
  return globalThis.previewServer.close();
}
