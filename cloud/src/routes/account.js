// What a signed-in student does with their own data: back it up, restore it or delete it.
import { fitsOnePush, MOST_PER_PUSH, receivePush } from '@cgpa/core';
import { HttpFault } from '../faults.js';
import { LIMITS } from '../limits.js';
import { having } from './schemas.js';

export async function accountRoutes(api, { store }) {
  const push = {
    bodyLimit: LIMITS.pushBytes,
    schema: { body: having({ records: { type: 'array' } }) },
  };
  api.post('/sync/push', push, async ({ accountId, body }) => {
    if (!fitsOnePush(body.records)) {
      throw new HttpFault(
        413,
        `A push holds at most ${MOST_PER_PUSH.records} records, of which ${MOST_PER_PUSH.scales} may be scales.`,
      );
    }
    const { reply, candidates } = receivePush(accountId, body.records);
    await store.records.keepNewest(accountId, candidates);
    return reply;
  });

  const querystring = having({}, { profileId: { type: 'string', pattern: '^[\\w-]{0,64}$' } });
  api.get('/sync/pull', { schema: { querystring } }, async ({ accountId, query }, reply) => {
    const records = await store.records.asJson(accountId, query.profileId);
    return reply.type('application/json; charset=utf-8').send(`{"records":[${records.join(',')}]}`);
  });

  api.delete('/account', async ({ accountId }) => {
    await store.accounts.remove(accountId);
    return { deleted: true };
  });
}
