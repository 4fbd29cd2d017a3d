export default function stopServers() {
  return Promise.all(globalThis.previewServers.map(server => server.close()));
}
