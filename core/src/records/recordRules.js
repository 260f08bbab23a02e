// The shape of a record, checked wherever one arrives: from storage, from a phone or from the server.
import dayjs from 'dayjs';
import { fields, matching, oneOf, optional, pointsField } from '../input/fields.js';
import { readScale } from '../scales/scaleRules.js';
import { isIsoTime } from './time.js';

const flag = oneOf([true, false], 'It must be true or false.');
const owner = optional(matching(/^.{1,64}$/, 'An account id is text.'));

const COMMON = {
  id: fields.id,
  updatedAt: { accepts: isIsoTime, message: 'It must be an ISO 8601 time with a zone.' },
  deleted: flag,
};

// Plain predicates, not yup: a launch or a push checks thousands of records.
const RULES = {
  profile: {
    ...COMMON,
    accountId: owner,
    name: fields.profileName,
    institutionType: fields.institutionType,
    scaleId: fields.id,
    programmeYears: fields.programmeYears,
    termsPerYear: fields.termsPerYear,
    targetCgpa: optional(pointsField('The target')),
  },
  scale: { ...COMMON, ownerAccountId: owner },
  term: {
    ...COMMON,
    profileId: fields.id,
    year: fields.year,
    index: fields.termIndex,
    label: fields.termLabel,
  },
  course: {
    ...COMMON,
    termId: fields.id,
    code: fields.code,
    title: fields.title,
    credits: fields.credits,
    letter: fields.letter,
    score: optional(fields.score),
  },
};

const RULE_LISTS = new Map(
  Object.entries(RULES).map(([type, rules]) => [type, Object.entries(rules)]),
);
const ERASED_RULES = Object.entries({ ...COMMON, deleted: oneOf([true], 'It must be true.') });
const WHEN_ABSENT = { deleted: false, title: '' };

export const RECORD_TYPES = [...RULE_LISTS.keys()];

/** A scale travels whole, with its bands and classes, so it is never half updated. */
export const scaleContent = (scaleId, { name, institutionType, maxPoints, bands, classes }) => ({
  name,
  institutionType,
  maxPoints,
  builtIn: false,
  bands: bands.map(({ id, letter, minScore, maxScore, points }) => ({
    id,
    scaleId,
    letter,
    minScore,
    maxScore,
    points,
  })),
  classes: classes.map(({ id, label, minCgpa, maxCgpa }) => ({
    id,
    scaleId,
    label,
    minCgpa,
    maxCgpa,
  })),
});

function pickFields(input, rules) {
  const record = { type: input.type };
  for (const [name, field] of rules) {
    const value = input[name] ?? WHEN_ABSENT[name] ?? null;
    if (!field.accepts(value)) return { reason: `${name}: ${field.message}` };
    record[name] = value;
  }
  // One spelling of each time, so that times compare as text.
  if (!/\.\d{3}Z$/.test(record.updatedAt)) record.updatedAt = dayjs(record.updatedAt).toISOString();
  return { record };
}

/** Returns `{ record }` with only the known fields, or `{ reason }`. */
export function readRecord(input) {
  const rules = RULE_LISTS.get(input?.type);
  if (!rules) return { reason: `type: It must be one of ${RECORD_TYPES.join(', ')}.` };
  const picked = pickFields(input, rules);
  if (!picked.record || input.type !== 'scale') return picked;
  const { faults } = readScale(input, { strict: true });
  if (faults.length > 0) return { reason: faults.join(' ') };
  return { record: { ...picked.record, ...scaleContent(input.id, input) } };
}

/** What the server keeps of a record that was deleted long ago. */
export const erasedRecord = ({ type, id, updatedAt }) => ({
  type,
  id,
  updatedAt,
  deleted: true,
  erased: true,
});

/** As `readRecord`, for the server's replies, which may hold erased records. */
export function readPulledRecord(input) {
  if (input?.erased !== true || !RULE_LISTS.has(input.type)) return readRecord(input);
  const { record, reason } = pickFields(input, ERASED_RULES);
  return record ? { record: erasedRecord(record) } : { reason };
}

const OWNER_FIELDS = { profile: 'accountId', scale: 'ownerAccountId' };

export const ownedBy = (accountId, record) =>
  OWNER_FIELDS[record.type] ? { ...record, [OWNER_FIELDS[record.type]]: accountId } : record;

export const keyOf = ({ type, id }) => `${type}:${id}`;

const PARENT_LINKS = {
  course: { type: 'term', field: 'termId' },
  term: { type: 'profile', field: 'profileId' },
  profile: { type: 'scale', field: 'scaleId' },
};

/** The record that this one cannot be shown without: course → term → profile → scale. */
export function parentOf(record) {
  const link = PARENT_LINKS[record.type];
  return link ? { type: link.type, id: record[link.field] } : null;
}
