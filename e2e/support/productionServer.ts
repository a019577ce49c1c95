import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, test as base } from '@playwright/test';

import { getHealth } from '@/services/api/generated';
import { client } from '@/services/api/generated/client.gen';
import { reserveDatabase, type TestDatabase } from '@/test/server/database';
import { findFreePort } from '@/test/server/devServer';

import { startMailServer, type MailServer } from './mailServer';

export { expect };

const HOST = '127.0.0.1';
const BUILD_DIRECTORY = path.join(__dirname, '../../build');

type ProductionServer = {
  url: string;
  /** Ends the process with SIGKILL, then starts it again. */
  killAndRestart: () => Promise<void>;
};

export type ProductionFixtures = {
  database: TestDatabase;
  mailServer: MailServer;
  /** A copy of the output of `npm run build`, outside the checkout. */
  installDirectory: string;
  /** The production binary. It reads the system clock, so tests derive their dates from that. */
  server: ProductionServer;
};

export const test = base.extend<ProductionFixtures>({
  database: async ({}, provide) => {
    const database = reserveDatabase();
    await database.create();
    await provide(database);
    await database.drop();
  },

  mailServer: async ({}, provide) => {
    const mailServer = await startMailServer(HOST);
    await provide(mailServer);
    await mailServer.stop();
  },

  installDirectory: async ({}, provide) => {
    const directory = mkdtempSync(path.join(tmpdir(), 'kinstay-install-'));
    cpSync(BUILD_DIRECTORY, directory, { recursive: true });
    await provide(directory);
    rmSync(directory, { recursive: true });
  },

  server: async ({ database, installDirectory, mailServer }, provide) => {
    const port = await findFreePort();
    const url = `http://${HOST}:${port}`;
    const settings = {
      DATABASE_URL: database.url,
      LISTEN_HOST: HOST,
      PORT: String(port),
      PUBLIC_URL: url,
      SESSION_SECRET: randomBytes(32).toString('hex'),
      SMTP_FROM: 'Kinstay <kinstay@example.com>',
      SMTP_HOST: HOST,
      SMTP_PORT: String(mailServer.port),
      SMTP_SECURITY: 'none',
    };
    client.setConfig({ baseURL: url });

    let killProcess = await startProcess(installDirectory, settings);
    await provide({
      url,
      async killAndRestart() {
        await killProcess();
        killProcess = await startProcess(installDirectory, settings);
      },
    });
    await killProcess();
  },

  baseURL: ({ server }, provide) => provide(server.url),
});

/** Runs the binary with `settings` as its whole environment. Returns a function that kills it. */
async function startProcess(installDirectory: string, settings: Record<string, string>) {
  const serverProcess = spawn('./kinstay', { cwd: installDirectory, env: settings });
  const close = once(serverProcess, 'close');
  let log = '';
  serverProcess.stderr.on('data', (chunk) => (log += chunk));

  async function killProcess() {
    serverProcess.kill('SIGKILL');
    await close;
  }

  try {
    await expect(() => getHealth()).toPass({ intervals: [50], timeout: 60_000 });
  } catch (cause) {
    await killProcess();
    throw new Error(`GET /health never succeeded. Server log:\n${log}`, { cause });
  }
  return killProcess;
}
