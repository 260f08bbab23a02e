// One backup: push what is pending, then pull the profiles that it touched.
import { keyOf, parentOf } from '../records/recordRules.js';
import { pendingRecords } from '../records/shelf.js';
import { confirmBackedUp, mergeFromCloud } from './merging.js';

// Scales have a limit of their own, since one takes as long to check as hundreds of courses.
export const MOST_PER_PUSH = { records: 2000, scales: 25 };

export const fitsOnePush = (records) =>
  records.length <= MOST_PER_PUSH.records &&
  records.filter((record) => record?.type === 'scale').length <= MOST_PER_PUSH.scales;

function batchesOf(records) {
  if (fitsOnePush(records)) return [records];
  const half = Math.ceil(records.length / 2);
  return [records.slice(0, half), records.slice(half)].flatMap(batchesOf);
}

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
  for (const batch of batchesOf(sent)) replies.push(await remote.push(batch));
  const acceptedKeys = new Set(replies.flatMap((reply) => reply.accepted).map(keyOf));
  const accepted = sent.filter((record) => acceptedKeys.has(keyOf(record)));
  const pulled = await pullTouched(shelf, accepted, remote);
  return {
    rejected: replies.flatMap((reply) => reply.rejected),
    settle: (latest, now) => mergeFromCloud(confirmBackedUp(latest, accepted, now), pulled, now),
  };
}
