/** Serves the exported preview on loopback. `expo serve` would listen on every interface. */
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './devServer';

const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/dist');
const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.css': 'text/css',
  '.js': 'text/javascript',
};

createServer(async (request, response) => {
  // URL parsing removes `..` segments, so the path stays inside BUILD_DIRECTORY.
  const { pathname } = new URL(request.url ?? '/', 'http://localhost');
  const filePath = path.join(BUILD_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
  const body = await readFile(filePath).catch(() => null);
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
  response.writeHead(body ? 200 : 404, { 'Content-Type': contentType }).end(body);
}).listen(Number(process.argv[2]), '127.0.0.1');
