import { readFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { runServer } from 'metro';

import { createPreviewConfig, PROJECT_ROOT } from './metroConfig';

const HOST = '127.0.0.1';
const PAGE_PATHS = ['/', '/dev', '/dev/'];

interface ServerOptions {
  /** Serves a minified bundle without development checks, and no progress output. */
  isProduction: boolean;
  port: number;
}

export async function startPreviewServer({
  isProduction,
  port,
}: ServerOptions): Promise<{ origin: string; stop: () => void }> {
  const origin = `http://${HOST}:${port}`;
  const bundleQuery = isProduction ? 'dev=false&minify=true' : 'dev=true';

  function servePage(
    request: IncomingMessage,
    response: ServerResponse,
    next: (error?: unknown) => void,
  ): void {
    if (!PAGE_PATHS.includes(new URL(request.url ?? '/', origin).pathname)) {
      next();
      return;
    }
    readFile(path.join(PROJECT_ROOT, 'dev/index.html'), 'utf8').then((html) => {
      response
        .writeHead(200, { 'Content-Type': 'text/html' })
        .end(html.replace('dev=true', bundleQuery));
    }, next);
  }

  const config = createPreviewConfig(port);
  const { httpServer } = await runServer(
    isProduction
      ? { ...config, reporter: { update: () => undefined } }
      : config,
    { host: HOST, unstable_extraMiddleware: [servePage], watch: !isProduction },
  );
  return { origin, stop: () => httpServer.close() };
}
