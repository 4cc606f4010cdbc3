// Serves the built preview. `expo serve` has no fallback to index.html for the app's routes, and
// listens on every network interface.
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';

import { previewDirectory, previewHost, previewPort, previewUrl } from './previewLocation';

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.ico': 'image/x-icon',
  '.js': 'text/javascript; charset=utf-8',
  '.png': 'image/png',
  '.ttf': 'font/ttf',
};

const indexPath = path.join(previewDirectory, 'index.html');
if (!existsSync(indexPath)) {
  throw new Error(`"${indexPath}" does not exist. Run "npm run build:preview" first.`);
}

createServer(async (request, response) => {
  try {
    // URL parsing removes ".." segments, so the path stays inside previewDirectory.
    const { pathname } = new URL(request.url ?? '/', previewUrl);
    const filePath = path.extname(pathname) ? path.join(previewDirectory, pathname) : indexPath;
    const content = await readFile(filePath);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    // The names of scripts, styles and fonts contain a hash of their content.
    const cacheControl = filePath === indexPath ? 'no-store' : 'max-age=3600';
    response
      .writeHead(200, { 'Content-Type': contentType, 'Cache-Control': cacheControl })
      .end(content);
  } catch {
    response.writeHead(404).end();
  }
}).listen(previewPort, previewHost);
