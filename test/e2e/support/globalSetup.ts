import { startPreviewServer } from '../../../scripts/preview/previewServer';

export default async function startServer() {
  globalThis.previewServer = await startPreviewServer();
  process.env.PREVIEW_URL = globalThis.previewServer.url;
}
