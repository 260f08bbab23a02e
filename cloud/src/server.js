// Builds the HTTP server around the store, providers and releases that it is handed.
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController } from 'fastify';
import { answerFault } from './faults.js';
import { rateGuard, requireSession } from './guards.js';
import { LIMITS } from './limits.js';
import { accountRoutes } from './routes/account.js';
import { sessionRoutes } from './routes/sessions.js';
import { signInRoutes } from './routes/signIn.js';
import { versionRoute } from './routes/version.js';
import { webAppRoutes } from './routes/webApp.js';

// A database error's other fields, and a request's address, can hold grades or tokens.
const loggable = ({ name, message, code, stack }) => ({ name, message, code, stack });

export function buildServer({ settings, logStream, webRoot, ...services }) {
  const server = Fastify({
    logger: { level: 'warn', stream: logStream, serializers: { err: loggable } },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: LIMITS.requestMs,
    ajv: { customOptions: { coerceTypes: false } },
  });
  server.decorate('publicUrl', () => settings.publicUrl ?? server.listeningOrigin);
  server.setErrorHandler(answerFault);

  server.register(webAppRoutes, { webRoot });
  server.register(async (api) => {
    api.addHook('onRequest', (request, reply, done) => {
      reply.header('cache-control', 'no-store');
      done();
    });
    api.register(versionRoute, services);
    api.register(guardedRoutes, services);
  });
  return server;
}

async function guardedRoutes(api, services) {
  await api.register(rateLimit, { global: false });
  api.addHook(
    'onRequest',
    rateGuard(api, LIMITS.requestsPerAddress, (request) => request.ip),
  );
  api.register(signInRoutes, services);
  api.register(sessionRoutes, services);
  api.register(async (owned) => {
    owned.decorateRequest('accountId', null);
    owned.addHook('onRequest', requireSession(services.store));
    owned.addHook(
      'onRequest',
      rateGuard(api, LIMITS.requestsPerAccount, (request) => request.accountId),
    );
    owned.register(accountRoutes, services);
  });
}
