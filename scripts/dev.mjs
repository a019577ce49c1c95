// Runs the dev server and Expo until either exits. Expo gets the terminal itself, because it shows
// its QR code and reads key presses only there.
import { spawn, spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';

// `go run` would not pass a signal on to the server.
const SERVER_PATH = path.resolve('node_modules/.cache/kinstay/dev-server');
const EXPO_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
// Ethernet and Wi-Fi on macOS and Linux. A phone cannot reach a VPN's or a container's interface.
const PHYSICAL_INTERFACE_PATTERN = /^(en|eth|wl)/;

const children = [];

function findNetworkAddress() {
  return Object.entries(networkInterfaces())
    .flatMap(([name, addresses]) => (PHYSICAL_INTERFACE_PATTERN.test(name) ? addresses : []))
    .find(({ family, address }) => family === 'IPv4' && !address.startsWith('169.254.'))?.address;
}

function buildEnvironment() {
  const settings = {
    ...parseEnv(readFileSync('backend/dev/settings.env', 'utf8')),
    ...process.env,
  };
  const host = settings.DEV_HOST ?? findNetworkAddress() ?? 'localhost';
  const serverUrl = `http://${host}:${settings.PORT}`;
  return {
    PUBLIC_URL: serverUrl,
    EXPO_PUBLIC_API_URL: serverUrl,
    APP_URL: `http://${host}:${settings.RCT_METRO_PORT}`,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
    RCT_METRO_PORT: settings.RCT_METRO_PORT,
    ...process.env,
  };
}

function buildServer() {
  console.log('Compiling the dev server…');
  const { error, status } = spawnSync('go', ['build', '-o', SERVER_PATH, './dev'], {
    cwd: 'backend',
    stdio: 'inherit',
  });
  if (error) console.error(`Cannot run go (${error.code}): install Go and put it on PATH`);
  if (status !== 0) process.exit(1);
}

function stopChildren() {
  for (const child of children) child.kill();
}

function startChild(command, commandArguments, options) {
  const child = spawn(command, commandArguments, options);
  children.push(child);
  return child.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 1;
    stopChildren();
  });
}

buildServer();
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopChildren);

const env = buildEnvironment();
const server = startChild(SERVER_PATH, [], {
  cwd: 'backend',
  env,
  stdio: ['ignore', 'pipe', 'inherit'],
});
server.stdout.pipe(process.stdout);
// The server prints nothing until it listens, so a failure to start stays the last line shown.
server.stdout.once('data', () => {
  const expoArguments = [EXPO_PATH, 'start', ...process.argv.slice(2)];
  startChild(process.execPath, expoArguments, { cwd: 'mobile', env, stdio: 'inherit' });
});
