// The text under the records key. docs/data-formats.md describes it.
import { emptyShelf, keyOf, readRecord } from '@cgpa/core';

export const RECORDS_KEY = 'cgpa.records';
export const FORMAT_VERSION = 1;

/** The shelf of profiles that belong to no account. Every other shelf is under its account's id. */
export const DEVICE = 'device';

export const NOTHING_STORED = {
  shelves: { [DEVICE]: emptyShelf() },
  accounts: {},
  activeAccountId: null,
  activeProfileId: null,
};

const isMap = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

// Every write is checked, and nearly all of its records were checked before.
const checked = new WeakSet();

const isRecordAt = (key, record) =>
  checked.has(record) ||
  (readRecord(record).record && key === keyOf(record) && checked.add(record));

const isShelf = (shelf) =>
  isMap(shelf) &&
  [shelf.records, shelf.pending, shelf.backedUpAt].every(isMap) &&
  Object.keys(shelf.records).every((key) => isRecordAt(key, shelf.records[key]));

const isState = (state) =>
  isMap(state?.shelves) &&
  DEVICE in state.shelves &&
  Object.values(state.shelves).every(isShelf) &&
  isMap(state.accounts) &&
  Object.entries(state.accounts).every(
    ([id, account]) => account?.id === id && id in state.shelves,
  ) &&
  (state.activeAccountId === null || typeof state.activeAccountId === 'string');

/** Refuses a state that would not open again, so that a bug cannot damage what is stored. */
export function encode({ revision, history, state }) {
  if (!isState(state)) throw new Error('The state does not fit the stored format.');
  return JSON.stringify({ version: FORMAT_VERSION, revision, history, state });
}

/** Returns `{ revision, history, state }`, or `{ fault }`: 'damaged' or 'unknownVersion'. */
export function decode(text) {
  let stored;
  try {
    stored = JSON.parse(text);
  } catch {
    return { fault: 'damaged' };
  }
  if (typeof stored?.version !== 'number') return { fault: 'damaged' };
  if (stored.version !== FORMAT_VERSION) return { fault: 'unknownVersion' };
  const { revision, history, state } = stored;
  const isWhole = Number.isInteger(revision) && Array.isArray(history) && isState(state);
  return isWhole ? { revision, history, state } : { fault: 'damaged' };
}
