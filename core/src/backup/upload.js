// One backup: push what is pending, then pull the profiles that it touched.
import { keyOf, parentOf } from '../records/recordRules.js';
import { pendingRecords } from '../records/shelf.js';
import { confirmBackedUp, mergeFromCloud } from './merging.js';

export const MOST_RECORDS_PER_PUSH = 2000;

const DEPTH = { scale: 0, profile: 1, term: 2, course: 3 };

/** If only the first batches arrive, the cloud still has a live parent for every live record. */
const sendingOrder = (record) => (record.deleted ? 7 - DEPTH[record.type] : DEPTH[record.type]);

function profileIdOf(shelf, record) {
  if (!record || record.type === 'scale') return undefined;
  if (record.type === 'profile') return record.id;
  return profileIdOf(shelf, shelf.records[keyOf(parentOf(record))]);
}

async function pullTouched(shelf, sent, remote) {
  const profileIds = new Set(sent.map((record) => profileIdOf(shelf, record)));
  const pulled = [];
  for (const profileId of profileIds) {
    // A scale belongs to no one profile, so it is found in the whole account.
    const records = await remote.pull(profileId);
    pulled.push(profileId ? records : records.filter((record) => record.type === 'scale'));
  }
  return pulled.flat();
}

/**
 * Returns `rejected`, and `settle(shelf, now)` to apply the outcome to the shelf as it is by then.
 * Nothing is settled unless the pull also worked, so a version that lost never shows as backed up.
 */
export async function uploadPending(shelf, remote) {
  const sent = pendingRecords(shelf).sort((a, b) => sendingOrder(a) - sendingOrder(b));
  const replies = [];
  let offset = 0;
  do {
    replies.push(await remote.push(sent.slice(offset, offset + MOST_RECORDS_PER_PUSH)));
    offset += MOST_RECORDS_PER_PUSH;
  } while (offset < sent.length);
  const acceptedKeys = new Set(replies.flatMap((reply) => reply.accepted).map(keyOf));
  const accepted = sent.filter((record) => acceptedKeys.has(keyOf(record)));
  const pulled = await pullTouched(shelf, accepted, remote);
  return {
    rejected: replies.flatMap((reply) => reply.rejected),
    settle: (latest, now) => mergeFromCloud(confirmBackedUp(latest, accepted, now), pulled, now),
  };
}
