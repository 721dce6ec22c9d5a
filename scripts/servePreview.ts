/** Serves the static browser preview that `npm run build:preview` wrote. */
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { getPorts } from '../dev/ports';
import { readPortBase } from './serverEnvironment';

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../dev/dist');
const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css',
};

/** Any path that names no file gets the app, as it does from Expo's dev server. */
function resolveFilePath(requestUrl: string): string {
  const { pathname } = new URL(requestUrl, 'http://localhost');
  const filePath = path.join(PREVIEW_DIRECTORY, pathname);
  const isFile = statSync(filePath, { throwIfNoEntry: false })?.isFile();
  return isFile ? filePath : path.join(PREVIEW_DIRECTORY, 'index.html');
}

createServer((request, response) => {
  const filePath = resolveFilePath(request.url ?? '/');
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
  response.setHeader('Content-Type', contentType);
  createReadStream(filePath)
    .on('error', () => response.writeHead(404).end())
    .pipe(response);
}).listen(getPorts(readPortBase()).preview, 'localhost');
