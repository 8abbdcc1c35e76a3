import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import { MAX_BODY_BYTES, MAX_DOCUMENT_BYTES } from '@outturn/domain/limits';
import { MINUTE } from '@outturn/domain/time';
import Fastify, { LogController } from 'fastify';
import { serveAssociationFiles } from '../passkeys/association.js';
import { serveApi } from './api.js';
import { serveBrowserApp } from './browserApp.js';
import { answerError } from './errors.js';
import { describeApi } from './openapi.js';

export const createApp = (settings, logStream) =>
  Fastify({
    logger: { level: settings.LOG_LEVEL, stream: logStream },
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 10 * MINUTE,
    trustProxy: settings.TRUST_PROXY,
    return503OnClosing: false,
    frameworkErrors: answerError,
  });

export async function serve(app, services) {
  const { settings, live } = services;
  app.setErrorHandler(answerError);
  await app.register(cors, {
    origin: settings.PUBLIC_URL,
    credentials: true,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 3600,
  });
  await app.register(cookie, { hook: false });
  await app.register(rateLimit, { global: false });
  await app.register(multipart, { limits: { fileSize: MAX_DOCUMENT_BYTES, files: 1, parts: 10 } });
  await describeApi(app);
  await app.register(async (api) => serveApi(api, services), { prefix: '/api' });
  await app.register(async (sockets) => {
    await sockets.register(websocket, { options: { maxPayload: 1024 } });
    sockets.get('/api/live', { websocket: true, schema: { hide: true } }, live.admit);
  });
  serveAssociationFiles(app, settings);
  await app.register(serveBrowserApp, { settings });
}
