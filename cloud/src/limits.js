// The server's limits. docs/routes.md states them: change both together.
const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

export const LIMITS = {
  bodyBytes: 16 * 1024,
  pushBytes: 2 * 1024 * 1024,
  recordsPerAccount: 20_000,
  requestMs: MINUTE,
  providerMs: 8000,
  // Each minute. A whole campus may share one address.
  requestsPerAddress: 12_000,
  requestsPerAccount: 300,
  signInMs: 10 * MINUTE,
  ticketMs: 2 * MINUTE,
  sessionMs: 60 * MINUTE,
  refreshMs: 365 * DAY,
};
