// A programme's slots, one for each term of each year, and the terms that fill them.
import { v5 as nameBasedId } from 'uuid';
import { fields } from '../input/fields.js';

// Part of the stored format: another value would give every term another id.
const TERM_NAMESPACE = 'c69a7e42-5d1b-4c8e-9a37-0f6b2d84e1c5';

export const LONGEST_PROGRAMME = {
  programmeYears: fields.programmeYears.max,
  termsPerYear: fields.termsPerYear.max,
};

export const bySlot = (a, b) => a.year - b.year || a.index - b.index;

export const slotLabel = ({ year, index }) => `Y${year}S${index}`;

export const slotsOf = ({ programmeYears, termsPerYear }) =>
  Array.from({ length: programmeYears * termsPerYear }, (_, position) => ({
    year: Math.floor(position / termsPerYear) + 1,
    index: (position % termsPerYear) + 1,
  }));

/** The id comes from the slot, so two phones that each add Y1S1 make one term. */
export const termFor = (profileId, { year, index }) => ({
  type: 'term',
  id: nameBasedId(`${profileId}/${year}/${index}`, TERM_NAMESPACE),
  profileId,
  year,
  index,
  label: slotLabel({ year, index }),
  deleted: false,
});

/** `next` follows the latest term, so a direct-entry student is not sent back to year 1. */
export function freeSlotsOf({ profile, terms }) {
  const free = slotsOf(profile).filter((slot) => !terms.some((term) => bySlot(term, slot) === 0));
  const latest = terms.at(-1);
  const next = free.find((slot) => latest && bySlot(slot, latest) > 0) ?? free[0];
  return { free, next };
}
