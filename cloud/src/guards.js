// Hooks that run before a request's body is read.
import { HttpFault, sessionEnded } from './faults.js';

const bearerOf = (request) => /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];

/** The account comes from the session alone. */
export const requireSession = (store) => async (request) => {
  const token = bearerOf(request);
  request.accountId = token && (await store.sessions.accountFor(token));
  if (!request.accountId) throw sessionEnded();
};

export function rateGuard(api, perMinute, keyGenerator) {
  const count = api.createRateLimit({ max: perMinute, timeWindow: 60_000, keyGenerator });
  return async (request, reply) => {
    const { isExceeded, ttlInSeconds } = await count(request);
    if (!isExceeded) return;
    reply.header('retry-after', ttlInSeconds);
    throw new HttpFault(429, `More than ${perMinute} requests in a minute. Try again shortly.`);
  };
}
