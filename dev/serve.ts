import { readFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { runServer } from 'metro';

import { createPreviewConfig, PROJECT_ROOT } from './metroConfig';

const HOST = '127.0.0.1';

function servePage(
  request: IncomingMessage,
  response: ServerResponse,
  next: (error?: unknown) => void,
): void {
  const { pathname } = new URL(request.url ?? '/', `http://${HOST}`);
  if (!['/', '/dev', '/dev/'].includes(pathname)) {
    next();
    return;
  }
  readFile(path.join(PROJECT_ROOT, 'dev/index.html')).then((html) => {
    response.writeHead(200, { 'Content-Type': 'text/html' }).end(html);
  }, next);
}

async function startPreview(): Promise<void> {
  const { values } = parseArgs({
    options: { port: { default: '8081', type: 'string' } },
  });
  const port = Number(values.port);
  await runServer(createPreviewConfig(port), {
    host: HOST,
    unstable_extraMiddleware: [servePage],
    watch: true,
  });
  console.log(`Daykeep preview: http://${HOST}:${port}/dev/`);
}

void startPreview();
