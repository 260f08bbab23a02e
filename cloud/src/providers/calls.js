// What the two providers share. A provider has:
//   dialogUrl(state, callbackUrl)  where to send the browser
//   redeem(code, callbackUrl)      the token for the code that came back
//   identify(token)                `{ subject, name }`, or a 401
import { PROVIDERS } from '@cgpa/core';
import { HttpFault } from '../faults.js';
import { LIMITS } from '../limits.js';

export function providerNamed(providers, name) {
  if (!providers[name])
    throw new HttpFault(404, `${PROVIDERS[name]} sign-in is not set up on this server.`);
  return providers[name];
}

export const badToken = () => new HttpFault(401, "The provider's token is not valid for this app.");

export const providerDown = (detail) =>
  new HttpFault(502, `The sign-in provider did not answer properly (${detail}).`);

export const withQuery = (address, query) => `${address}?${new URLSearchParams(query)}`;

/** Errors never quote the address or the reply, which hold secrets. A refusal (4xx) is a 401. */
export async function askProvider(address, options) {
  const response = await fetch(address, {
    ...options,
    signal: AbortSignal.timeout(LIMITS.providerMs),
  }).catch((error) => {
    throw providerDown(error.cause?.code ?? error.name);
  });
  if ([400, 401, 403].includes(response.status)) throw badToken();
  if (!response.ok) throw providerDown(`status ${response.status}`);
  return response.json().catch(() => {
    throw providerDown('not JSON');
  });
}

export function tokenIn(reply, field) {
  if (typeof reply?.[field] !== 'string') throw providerDown(`no ${field}`);
  return reply[field];
}
