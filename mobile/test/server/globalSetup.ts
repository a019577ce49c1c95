import { startDevServer, type DevServer } from './devServer';

declare global {
  /** How Jest hands a value from the global set-up to the global teardown. */
  var devServer: DevServer | undefined;
}

export default async function setUpServer(): Promise<void> {
  globalThis.devServer = await startDevServer();
  process.env.TEST_SERVER_URL = globalThis.devServer.url;
}
