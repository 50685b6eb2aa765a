import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { basename, extname, join } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { COLOR } from '@/constants/palette';

import type { Page } from '../page';
import type { Server } from '../server';

const NAME = 'console';

/** What scripts/server-builds.ts writes for the browser. The server's own code lies in the same folder. */
const FILES = [
  'console.js',
  'console.css',
  'HindSiliguri_400Regular.ttf',
  'HindSiliguri_700Bold.ttf',
];

function securityHeaders(server: Server): Record<string, string> {
  const origins = [new URL(server.functionUrl(NAME)).origin, ...server.authOrigins];
  const policy = [
    "default-src 'none'",
    "script-src 'self'",
    "style-src 'self'",
    "font-src 'self'",
    'img-src data:',
    `connect-src ${origins.join(' ')}`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ];
  return {
    'Content-Security-Policy': policy.join('; '),
    'Cross-Origin-Opener-Policy': 'same-origin',
    'Referrer-Policy': 'strict-origin',
    'X-Content-Type-Options': 'nosniff',
    'X-Frame-Options': 'DENY',
    'X-Robots-Tag': 'noindex, nofollow',
  };
}

/** The page's address ends in no slash, so its files need their whole path. */
function shell(path: string): string {
  return `<!doctype html>
<html lang="bn">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="dark">
    <meta name="theme-color" content="${COLOR.page}">
    <title>Pothmil</title>
    <link rel="icon" href="data:,">
    <link rel="stylesheet" href="${path}/console.css">
    <script defer src="${path}/console.js"></script>
  </head>
  <body><div id="console"></div></body>
</html>`;
}

/** The page holds no data, so anyone may load it. The callables check the role. */
export const consolePage: Page = {
  name: NAME,
  async serve(server, request, response) {
    response.set({ ...securityHeaders(server), 'Cache-Control': 'no-cache' });
    const file = basename(request.path);
    if (!FILES.includes(file)) {
      response.type('html').send(shell(new URL(server.functionUrl(NAME)).pathname));
      return;
    }

    // Cloud Functions neither tag nor compress a reply, and an operator may be on mobile data.
    const content = await readFile(join(__dirname, file));
    response.type(extname(file)).vary('Accept-Encoding');
    response.set('ETag', `W/"${createHash('sha256').update(content).digest('base64url')}"`);
    if (request.acceptsEncodings('gzip')) {
      response.set('Content-Encoding', 'gzip').send(await promisify(gzip)(content));
    } else {
      response.send(content);
    }
  },
};
