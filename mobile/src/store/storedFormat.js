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

export const encode = (state, revision) =>
  JSON.stringify({ version: FORMAT_VERSION, revision, state });

const isMap = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

const isShelf = (shelf) =>
  isMap(shelf) &&
  [shelf.records, shelf.pending, shelf.backedUpAt].every(isMap) &&
  Object.entries(shelf.records).every(
    ([key, record]) => readRecord(record).record && key === keyOf(record),
  );

const isState = (state) =>
  isMap(state?.shelves) &&
  DEVICE in state.shelves &&
  Object.values(state.shelves).every(isShelf) &&
  isMap(state.accounts) &&
  Object.entries(state.accounts).every(
    ([id, account]) => account?.id === id && id in state.shelves,
  ) &&
  (state.activeAccountId === null || typeof state.activeAccountId === 'string');

/** Returns `{ state, revision }`, or `{ fault }`: 'damaged' or 'unknownVersion'. */
export function decode(text) {
  let stored;
  try {
    stored = JSON.parse(text);
  } catch {
    return { fault: 'damaged' };
  }
  if (typeof stored?.version !== 'number') return { fault: 'damaged' };
  if (stored.version !== FORMAT_VERSION) return { fault: 'unknownVersion' };
  if (!Number.isInteger(stored.revision) || !isState(stored.state)) return { fault: 'damaged' };
  return { state: stored.state, revision: stored.revision };
}
