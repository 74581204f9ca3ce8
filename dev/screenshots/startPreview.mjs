import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const START_SECONDS = 120;
const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  server.close();
  return port;
}

/** Starts the dev server, and gives its `url` and a way to `stop` it. */
export async function startPreview() {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const server = spawn(process.execPath, [expoCli, 'start', 'dev', '--offline', '--port', port], {
    env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  for (let second = 0; second < START_SECONDS && server.exitCode === null; second += 1) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return { url, stop: () => server.kill() };
    await sleep(1000);
  }
  server.kill();
  throw new Error('The preview did not start.');
}
