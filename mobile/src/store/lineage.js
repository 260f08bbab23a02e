// Which write grew from which, and how to join two that did not, such as two browser tabs'.
// A write is `{ revision, history, state }`, where `history` names it and then those before it.
import { supersedes } from '@cgpa/core';
import { NOTHING_STORED } from './storedFormat';

const HISTORY_LENGTH = 20;

export const nextWrite = ({ revision, history }, state) => ({
  revision: revision + 1,
  history: [Math.random().toString(36).slice(2), ...history].slice(0, HISTORY_LENGTH),
  state,
});

/** Writes miss each other only by moments, so one that is further ahead than its history grew from it. */
export const grewFrom = (write, earlier) =>
  write.history.includes(earlier.history[0]) || write.revision >= earlier.revision + HISTORY_LENGTH;

const isBranch = (value) => typeof value === 'object' && value !== null;

/** `base` is the value that `mine` grew from, so their unchanged parts are the same objects. */
function combine(base, mine, theirs) {
  if (mine === base) return theirs;
  if (JSON.stringify(theirs) === JSON.stringify(base)) return mine;
  // One side removed what the other changed. Keeping it loses nothing.
  if (mine === undefined) return theirs;
  if (!isBranch(mine) || !isBranch(theirs)) return mine;
  if ('updatedAt' in mine) return supersedes(theirs, mine) ? theirs : mine;
  return Object.fromEntries(
    Object.keys({ ...theirs, ...mine })
      .map((key) => [key, combine(base?.[key], mine[key], theirs[key])])
      .filter(([, value]) => value !== undefined),
  );
}

/** Joins `state`, which grew from the write `seen`, with the write `found`. */
export function join(seen, state, found) {
  // If the other writer had not seen our write, what it lacks is not a removal.
  const joined = combine(grewFrom(found, seen) ? seen.state : NOTHING_STORED, state, found.state);
  const accounts = Object.entries(joined.accounts).filter(([id]) => id in joined.shelves);
  const isWhole = accounts.length === Object.keys(joined.accounts).length;
  return isWhole ? joined : { ...joined, accounts: Object.fromEntries(accounts) };
}
