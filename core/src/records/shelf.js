// A shelf is one owner's records on a phone: an account's, or those of "This device".
// Shelves are immutable, and a record that does not change keeps its identity.
import { builtInScales } from '../scales/builtIn.js';
import { keyOf, ownedBy, parentOf } from './recordRules.js';
import { DELETED_RECORDS_KEPT_MS, nextUpdatedAt } from './time.js';

/** `pending` dates each version that is not backed up yet, and `backedUpAt` dates each backed-up deletion. */
export const emptyShelf = (accountId = null) => ({
  accountId,
  records: {},
  pending: {},
  backedUpAt: {},
});

/** A copy that the caller may change before returning it. */
export const draftOf = ({ accountId, records, pending, backedUpAt }) => ({
  accountId,
  records: { ...records },
  pending: { ...pending },
  backedUpAt: { ...backedUpAt },
});

export function findLive(shelf, type, id) {
  const record = shelf.records[keyOf({ type, id })];
  return record && !record.deleted ? record : null;
}

export const liveRecords = (shelf, type) =>
  Object.values(shelf.records).filter((record) => record.type === type && !record.deleted);

/** Returns a look-up from a record to its children, deleted ones included. */
export function childrenByParent(shelf) {
  const groups = new Map();
  for (const record of Object.values(shelf.records)) {
    const parentId = parentOf(record)?.id;
    if (groups.has(parentId)) groups.get(parentId).push(record);
    else groups.set(parentId, [record]);
  }
  return (parent) =>
    (groups.get(parent.id) ?? []).filter((child) => parentOf(child).type === parent.type);
}

/** The record and everything under it. */
export function familyOf(shelf, record) {
  const children = childrenByParent(shelf);
  const descend = (parent) => [parent, ...children(parent).flatMap(descend)];
  return descend(record);
}

export const scalesOn = (shelf) => [...builtInScales, ...liveRecords(shelf, 'scale')];

/** Guessing a scale would show a wrong figure. On this one every course needs a grade. */
const MISSING_SCALE = {
  id: null,
  name: 'Missing scale',
  missing: true,
  maxPoints: 0,
  bands: [],
  classes: [],
};

export const scaleOf = (shelf, id) =>
  builtInScales.find((scale) => scale.id === id) ?? findLive(shelf, 'scale', id) ?? MISSING_SCALE;

/** Puts a version that the cloud does not have into a draft. */
export function putUnsent(draft, record) {
  const key = keyOf(record);
  draft.records[key] = record;
  if (draft.accountId) draft.pending[key] = record.updatedAt;
  delete draft.backedUpAt[key];
}

/** Stores the student's edits, each as a newer version than the one that it replaces. */
export function write(shelf, records, now) {
  if (records.length === 0) return shelf;
  const draft = draftOf(shelf);
  for (const record of records) {
    const updatedAt = nextUpdatedAt(draft.records[keyOf(record)], now);
    putUnsent(draft, ownedBy(shelf.accountId, { ...record, updatedAt }));
  }
  return draft;
}

/** Takes records off the shelf without a trace. Deleting is `write` with `deleted` set. */
export function discard(shelf, records) {
  if (records.length === 0) return shelf;
  const draft = draftOf(shelf);
  for (const key of records.map(keyOf)) {
    delete draft.records[key];
    delete draft.pending[key];
    delete draft.backedUpAt[key];
  }
  return draft;
}

/** A live course keeps its term, a live term its profile, and a live profile its scale. */
export function reviveParents(shelf, now) {
  const needed = Object.values(shelf.records)
    .filter((record) => !record.deleted && parentOf(record))
    .map((record) => shelf.records[keyOf(parentOf(record))])
    .filter((parent) => parent?.deleted);
  if (needed.length === 0) return shelf;
  const revived = [...new Set(needed)].map((parent) => ({ ...parent, deleted: false }));
  return reviveParents(write(shelf, revived, now), now);
}

export function purgeOldDeletions(shelf, now) {
  const expired = Object.values(shelf.records).filter((record) => {
    if (!record.deleted || shelf.pending[keyOf(record)]) return false;
    const since = shelf.accountId ? shelf.backedUpAt[keyOf(record)] : record.updatedAt;
    return since !== undefined && now - Date.parse(since) >= DELETED_RECORDS_KEPT_MS;
  });
  return discard(shelf, expired);
}

export const pendingRecords = (shelf) =>
  Object.keys(shelf.pending).flatMap((key) => shelf.records[key] ?? []);
