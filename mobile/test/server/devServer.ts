import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import { TEST_NOW } from '../now';
import { reserveDatabase } from './database';

const HOST = '127.0.0.1';
const BACKEND_DIRECTORY = path.join(__dirname, '../../../backend');
const WEB_DIRECTORY = path.join(__dirname, '../../../build/web');

export type DevServer = {
  url: string;
  databaseUrl: string;
  /** Moves the server's clock to an RFC 3339 `instant`, and runs the jobs due by then. */
  setClock: (instant: string) => Promise<void>;
  stop: () => Promise<void>;
};

/** Builds and starts the dev server on a free port, with its own database and the test clock. */
export async function startDevServer(): Promise<DevServer> {
  const workingDirectory = mkdtempSync(path.join(tmpdir(), 'kinstay-test-'));
  execFileSync('go', ['build', '-o', workingDirectory, './dev'], { cwd: BACKEND_DIRECTORY });

  const database = reserveDatabase();
  const port = await findFreePort();
  const url = `http://${HOST}:${port}`;
  const serverProcess = spawn(path.join(workingDirectory, 'dev'), {
    cwd: workingDirectory,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      APP_URL: `${url}/app`,
      DATABASE_URL: database.url,
      LISTEN_HOST: HOST,
      MEDIA_DIRECTORY: path.join(workingDirectory, 'media'),
      PORT: String(port),
      PUBLIC_URL: url,
      // For the header from `createClientHeaders`.
      TRUSTED_PROXIES: HOST,
      WEB_DIRECTORY,
    },
  });
  const exit = once(serverProcess, 'exit');

  async function stop() {
    serverProcess.kill();
    await exit;
    rmSync(workingDirectory, { recursive: true });
    await database.drop();
  }

  try {
    await waitForLine(serverProcess.stdout, `API: ${url}`);
    await setServerClock(url, TEST_NOW);
  } catch (error) {
    await stop();
    throw error;
  }
  return {
    url,
    databaseUrl: database.url,
    setClock: (instant) => setServerClock(url, instant),
    stop,
  };
}

export async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, HOST);
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Keeps reading `output` afterwards, so that the server never blocks on a full pipe. */
function waitForLine(output: Readable, expectedLine: string): Promise<void> {
  return new Promise((resolve, reject) => {
    createInterface(output)
      .on('line', (line) => line === expectedLine && resolve())
      .on('close', () => reject(new Error(`The dev server exited before "${expectedLine}"`)));
  });
}

async function setServerClock(url: string, instant: string): Promise<void> {
  const body = JSON.stringify({ now: instant });
  const response = await fetch(`${url}/dev/clock`, { method: 'PUT', body });
  if (!response.ok) throw new Error(`PUT /dev/clock answered ${response.status}`);
}
