// What each reply must hold. axios calls a 200 with HTML or nothing in it a success.
// A reader returns the value that the app uses, or null.
import { PROVIDERS, readPulledRecord } from '@cgpa/core';

const hasText = (value, ...names) =>
  names.every((name) => typeof value?.[name] === 'string' && value[name] !== '');

const isAccount = (account) =>
  hasText(account, 'id', 'displayName', 'createdAt') && Object.hasOwn(PROVIDERS, account.provider);

export const readProviders = (body) =>
  Object.keys(PROVIDERS).every((name) => typeof body?.[name] === 'boolean') ? body : null;

export const readProviderToken = (body) =>
  hasText(body, 'providerToken') ? body.providerToken : null;

export const readTokens = (body) =>
  hasText(body, 'sessionToken', 'refreshToken')
    ? { sessionToken: body.sessionToken, refreshToken: body.refreshToken }
    : null;

export function readSession(body) {
  const tokens = readTokens(body);
  if (!tokens || !isAccount(body.account)) return null;
  const { id, provider, displayName, createdAt, lastSyncAt = null } = body.account;
  return { tokens, account: { id, provider, displayName, createdAt, lastSyncAt } };
}

/** Every record that was sent must be answered for. */
export const readPushOf = (records) => (body) =>
  Array.isArray(body?.accepted) &&
  Array.isArray(body.rejected) &&
  body.accepted.length + body.rejected.length === records.length &&
  body.accepted.every((version) => hasText(version, 'type', 'id', 'updatedAt')) &&
  body.rejected.every((rejection) => hasText(rejection, 'reason'))
    ? body
    : null;

/** All or nothing: a restore with a course missing would show a wrong figure. */
export function readPull(body) {
  if (!Array.isArray(body?.records)) return null;
  const records = body.records.map((input) => readPulledRecord(input).record);
  return records.every(Boolean) ? records : null;
}

export const readConfirmation = (name) => (body) => (body?.[name] === true ? true : null);
