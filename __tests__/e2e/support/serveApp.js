import { serveProductionBuild } from "../../../scripts/browser";

export default async function serveApp() {
  if (process.env.APP_URL) return;
  const server = await serveProductionBuild("tests");
  process.env.APP_URL = server.url;
  return server.close;
}
