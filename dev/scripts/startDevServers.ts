// Starts the Metro server for phones, the one for the browser preview, and the preview's PDF server.
import { setTimeout } from 'node:timers/promises';

import { PHONE_SERVER_PORT, PREVIEW_SERVER_PORT } from '../ports';
import { spawnExpoCommand } from './expoCli';
import { startPdfServer } from './pdfServer';

const PREVIEW_URL = `http://localhost:${PREVIEW_SERVER_PORT}/`;
const POLL_INTERVAL_MS = 500;

async function waitForMetro(port: number): Promise<void> {
  const requestStatus = (): Promise<Response | null> =>
    fetch(`http://localhost:${port}/status`).catch(() => null);
  while (!(await requestStatus())) await setTimeout(POLL_INTERVAL_MS);
}

async function startDevServers(): Promise<void> {
  const servers = [
    // The phone's server needs the terminal's TTY to print its QR code.
    spawnExpoCommand(['start', '--go', '--port', String(PHONE_SERVER_PORT)], 'inherit'),
    spawnExpoCommand(
      ['start', 'dev', '--port', String(PREVIEW_SERVER_PORT)],
      ['ignore', 'ignore', 'inherit'],
    ),
  ];
  for (const server of servers) {
    server.on('exit', (exitCode) => process.exit(exitCode));
    process.on('exit', () => server.kill());
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

  await startPdfServer(PREVIEW_SERVER_PORT);
  await Promise.all([PHONE_SERVER_PORT, PREVIEW_SERVER_PORT].map(waitForMetro));
  console.log(`\nBrowser preview:      ${PREVIEW_URL}`);
  console.log(`With sample projects: ${PREVIEW_URL}?sample\n`);
}

void startDevServers();
