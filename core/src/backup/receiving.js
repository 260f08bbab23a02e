// The server's half of a push, shared with its in-memory stand-in.
import { fields } from '../input/fields.js';
import { keyOf, ownedBy, readRecord, RECORD_TYPES } from '../records/recordRules.js';
import { supersedes } from './precedence.js';

/**
 * Splits a push into its `reply` and the `candidates` to store, at most one for each record.
 * The owner is the session's account, whatever a record claims.
 */
export function receivePush(accountId, inputs) {
  const reply = { accepted: [], rejected: [] };
  const candidates = new Map();
  inputs.forEach((input, position) => {
    const { record, reason } = readRecord(input);
    if (!record) {
      const type = RECORD_TYPES.includes(input?.type) ? input.type : null;
      const id = fields.id.accepts(input?.id) ? input.id : null;
      reply.rejected.push({ position, type, id, reason });
      return;
    }
    reply.accepted.push({ type: record.type, id: record.id, updatedAt: record.updatedAt });
    const owned = ownedBy(accountId, record);
    if (supersedes(owned, candidates.get(keyOf(owned)))) candidates.set(keyOf(owned), owned);
  });
  return { reply, candidates: [...candidates.values()] };
}
