// Joins two browser tabs' changes to the same stored state.
import { supersedes } from '@cgpa/core';

const isBranch = (value) => typeof value === 'object' && value !== null;

/** `base` is the state that `mine` grew from, so their unchanged parts are the same objects. */
export function combine(base, mine, theirs) {
  if (mine === base) return theirs;
  if (JSON.stringify(theirs) === JSON.stringify(base)) return mine;
  // One tab removed what the other changed. Keeping it loses nothing.
  if (mine === undefined) return theirs;
  if (!isBranch(mine) || !isBranch(theirs)) return mine;
  if ('updatedAt' in mine) return supersedes(theirs, mine) ? theirs : mine;
  return Object.fromEntries(
    Object.keys({ ...theirs, ...mine })
      .map((key) => [key, combine(base?.[key], mine[key], theirs[key])])
      .filter(([, value]) => value !== undefined),
  );
}
