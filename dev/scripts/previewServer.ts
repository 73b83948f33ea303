import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

import sirv from 'sirv';

import { BUILD_SERVER_PORT } from '../ports';
import { PREVIEW_DIRECTORY } from './outputDirectories';

export const BUILD_SERVER_URL = `http://127.0.0.1:${BUILD_SERVER_PORT}`;

/** Serves the output of `npm run build:preview` at `BUILD_SERVER_URL`. */
export async function startPreviewServer(): Promise<Server> {
  const server = createServer(sirv(PREVIEW_DIRECTORY, { dev: true }));
  await once(server.listen(BUILD_SERVER_PORT, '127.0.0.1'), 'listening');
  return server;
}
