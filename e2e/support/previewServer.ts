// Serves the output of `npm run build:preview`, and proxies /api so that one build suits any port.
import { createReadStream, existsSync } from 'node:fs';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import path from 'node:path';

const API_PREFIX = '/api';
const HOST = '127.0.0.1';
const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.css': 'text/css',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

const outputDirectory = path.join(__dirname, '../../dev/dist');
if (!existsSync(outputDirectory))
  throw new Error('dev/dist is missing: run npm run build:preview.');

function proxyToApi(incoming: IncomingMessage, response: ServerResponse, apiPath: string): void {
  const { method, headers } = incoming;
  const options = { host: HOST, port: process.env.API_PORT, path: apiPath, method, headers };
  const outgoing = request(options, (apiResponse) => {
    apiResponse.pipe(response.writeHead(apiResponse.statusCode ?? 502, apiResponse.headers));
  });
  incoming.pipe(outgoing.on('error', () => response.destroy()));
}

function serveFile(response: ServerResponse, pathname: string): void {
  const filePath = path.join(outputDirectory, pathname === '/' ? 'index.html' : pathname);
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
  createReadStream(filePath)
    .on('error', () => response.writeHead(404).end())
    .pipe(response.setHeader('Content-Type', contentType));
}

createServer((incoming, response) => {
  const { pathname, search } = new URL(incoming.url ?? '/', `http://${HOST}`);
  if (pathname.startsWith(`${API_PREFIX}/`)) {
    proxyToApi(incoming, response, pathname.slice(API_PREFIX.length) + search);
  } else {
    serveFile(response, pathname);
  }
}).listen(Number(process.env.PREVIEW_PORT), HOST);
