// Starting a session with a provider's token, renewing it and ending it.
import { PROVIDERS } from '@cgpa/core';
import { sessionEnded } from '../faults.js';
import { providerNamed } from '../providers/calls.js';
import { having, text } from './schemas.js';

const WITH_PROVIDER_TOKEN = { schema: { body: having({ providerToken: text(8192) }) } };
const WITH_REFRESH_TOKEN = { schema: { body: having({ refreshToken: text() }) } };

export async function sessionRoutes(api, { store, providers }) {
  for (const name of Object.keys(PROVIDERS)) {
    api.post(`/auth/${name}`, WITH_PROVIDER_TOKEN, async (request) => {
      const person = await providerNamed(providers, name).identify(request.body.providerToken);
      const account = await store.accounts.enrol(name, person);
      return { ...(await store.sessions.start(account.id)), account };
    });
  }

  api.post('/auth/refresh', WITH_REFRESH_TOKEN, async (request) => {
    const tokens = await store.sessions.renew(request.body.refreshToken);
    if (!tokens) throw sessionEnded();
    return tokens;
  });

  api.post('/auth/logout', WITH_REFRESH_TOKEN, async (request) => {
    await store.sessions.end(request.body.refreshToken);
    return { signedOut: true };
  });
}
