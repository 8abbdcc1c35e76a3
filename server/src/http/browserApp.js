import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import { refusal } from '@outturn/domain/refusal';

const BUILD = fileURLToPath(new URL('../../../mobile/dist', import.meta.url));
const HASHED_NAME = /[.-][0-9a-f]{32}\./;

/** Serves the browser build, if there is one. Any path that is neither a file nor the API's is a screen. */
export async function serveBrowserApp(app, { settings }) {
  const hasBuild = existsSync(join(BUILD, 'index.html'));
  if (hasBuild) {
    const isSecure = settings.PUBLIC_URL.startsWith('https:');
    await app.register(helmet, {
      hsts: isSecure,
      contentSecurityPolicy: {
        directives: {
          imgSrc: ["'self'", 'data:', 'blob:'],
          objectSrc: ['blob:'],
          frameSrc: ['blob:'],
          upgradeInsecureRequests: isSecure ? [] : null,
        },
      },
    });
    await app.register(staticFiles, {
      root: BUILD,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (response, path) =>
        response.setHeader(
          'cache-control',
          HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    });
  }

  app.setNotFoundHandler(async (request, reply) => {
    const isScreen = hasBuild && request.method === 'GET' && !/^\/api\/|^[^?]*\./.test(request.url);
    if (!isScreen) throw refusal(404, 'notFound');
    return reply.sendFile('index.html');
  });
}
