export default async function stopServer() {
  globalThis.previewServer.stop();
}
