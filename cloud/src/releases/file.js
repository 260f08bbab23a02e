// Reads the releases file as an operator saves it. Every fault names its entry and its cause.
import { readFileSync } from 'node:fs';
import {
  check,
  isIsoTime,
  isNewer,
  isStoreAddress,
  LONGEST_RELEASE_NOTES,
  objectOf,
  optional,
  PLATFORMS,
  readVersion,
} from '@cgpa/core';

const trimmed = (value) => (typeof value === 'string' ? value.trim() : value);

const version = {
  // A JSON number is refused, since 1.10 would arrive as 1.1.
  read: (value) => readVersion(value) ?? NaN,
  accepts: (value) => typeof value === 'string',
  message: 'must be a version in quotes, such as "1.2.0"',
};

const ENTRY_FIELDS = {
  platform: {
    read: (value) => String(value).trim().toLowerCase(),
    accepts: (value) => PLATFORMS.includes(value),
    message: 'must be android, ios or web',
  },
  version,
  storeUrl: optional({
    read: trimmed,
    accepts: isStoreAddress,
    message: 'must be an https address',
  }),
  notes: optional({
    read: trimmed,
    accepts: (value) => typeof value === 'string' && value.length <= LONGEST_RELEASE_NOTES,
    message: `must be text of at most ${LONGEST_RELEASE_NOTES} characters`,
  }),
  minimumVersion: optional(version),
  availableFrom: optional({
    // A date alone starts at midnight in Nigeria.
    read: (value) =>
      String(value)
        .trim()
        .replace(' ', 'T')
        .replace(/(T.+[+-]\d\d)(\d\d)$/, '$1:$2')
        .replace(/^\d{4}-\d\d-\d\d$/, '$&T00:00+01:00'),
    accepts: isIsoTime,
    message:
      'must be a date such as 2027-02-01, or a time with its zone such as 2027-02-01T09:00+01:00',
  }),
};

const entrySchema = objectOf(ENTRY_FIELDS);

function faultsOf(entry, { values, errors }) {
  return [
    // A misspelt availableFrom would otherwise publish a release early.
    ...Object.keys(entry)
      .filter((name) => !Object.hasOwn(ENTRY_FIELDS, name))
      .map((name) => `"${name}" is not a field of a release`),
    ...Object.entries(errors).map(
      ([name, message]) => `${name} ${message}, but is ${JSON.stringify(entry[name]) ?? 'missing'}`,
    ),
    ...(isNewer(values?.minimumVersion, values?.version)
      ? ['minimumVersion is above version']
      : []),
  ];
}

function readEntry(entry) {
  if (entry?.constructor !== Object) return { faults: ['it must be an object'] };
  const result = check(entrySchema, entry, { stripUnknown: true });
  return { release: result.values, faults: faultsOf(entry, result) };
}

function parseList(bytes) {
  try {
    // TextDecoder drops a byte-order mark.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new Error(`The releases file is not complete JSON in UTF-8: ${error.message}`, {
      cause: error,
    });
  }
}

export function readReleases(file) {
  const list = parseList(readFileSync(file));
  if (!Array.isArray(list)) throw new Error('The releases file must hold a list, in [ and ].');
  const entries = list.map(readEntry);
  const faults = entries.flatMap((entry, position) =>
    entry.faults.map((fault) => `Entry ${position + 1}: ${fault}.`),
  );
  if (faults.length > 0) throw new Error(faults.join(' '));
  return entries.map(({ release }) => release);
}
