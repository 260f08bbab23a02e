// Each input's rule, declared once for the forms, the stored data and the server.
// `read` turns what people type into a value, and `accepts` judges a value.
import { formatFigure, toHundredths } from '../grades/hundredths.js';
import { INSTITUTIONS } from '../scales/builtIn.js';

const LONGEST_CODE = 12;
const HIGHEST_MAX_POINTS = 20;

/** Keyboards and pasted text bring full-width digits and odd spaces. */
const plain = (typed) =>
  String(typed ?? '')
    .normalize('NFKC')
    .trim();

const numberFrom = (pattern) => (typed) => {
  const digits = pattern.exec(plain(typed))?.[1];
  return digits === undefined ? NaN : Number(digits.replace(',', '.'));
};

const wholeNumber = (min, max, message, pattern = /^(\d+)(?:[.,]0{0,2})?$/) => ({
  min,
  max,
  message,
  read: numberFrom(pattern),
  accepts: (value) => Number.isInteger(value) && value >= min && value <= max,
});

const figure = (what, min, max) => ({
  message: `${what} must be between ${formatFigure(min)} and ${formatFigure(max)}, with at most two decimals.`,
  read: numberFrom(/^(\d+(?:[.,]\d*)?|[.,]\d+)$/),
  accepts: (value) =>
    typeof value === 'number' &&
    value >= min &&
    value <= max &&
    toHundredths(value) / 100 === value,
});

/** Lengths count code points, so an emoji is not two characters. */
const text = (min, max, message) => ({
  message,
  read: (typed) => String(typed ?? '').trim(),
  accepts: (value) =>
    typeof value === 'string' &&
    value.length <= max * 2 &&
    [...value].length <= max &&
    value.trim().length >= min,
});

export const optional = (field) => ({
  ...field,
  read: (typed) => (plain(typed) === '' ? null : field.read(typed)),
  accepts: (value) => value === null || field.accepts(value),
});

export const oneOf = (values, message) => ({
  message,
  read: (typed) => typed,
  accepts: (value) => values.includes(value),
});

export const matching = (pattern, message, read = plain) => ({
  message,
  read,
  accepts: (value) => typeof value === 'string' && pattern.test(value),
});

function readCode(typed) {
  const spaced = plain(typed)
    .toUpperCase()
    .replace(/[-‐–—/.\s]+/g, ' ')
    .trim();
  return spaced.length > LONGEST_CODE ? codeKey(spaced) : spaced;
}

/** "CSC 101" and "csc101" are one course. */
export const codeKey = (code) => code.replaceAll(' ', '').toUpperCase();

export const pointsField = (what, maxPoints = HIGHEST_MAX_POINTS) => figure(what, 0, maxPoints);

export const fields = {
  id: matching(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i, 'An id must be a UUID.'),
  profileName: text(1, 40, 'A profile name must be 1–40 characters.'),
  institutionType: oneOf(
    Object.keys(INSTITUTIONS),
    'Choose a university, a polytechnic or a college of education.',
  ),
  programmeYears: wholeNumber(2, 7, 'A programme must last 2–7 years.'),
  termsPerYear: wholeNumber(2, 3, 'A year must have 2 or 3 terms.'),
  year: wholeNumber(1, 7, 'A year must be 1–7.'),
  termIndex: wholeNumber(1, 3, 'A term must be the first, second or third of its year.'),
  termLabel: text(1, 40, 'A term name must be 1–40 characters.'),
  code: matching(
    /^(?=.*\S)[A-Za-z0-9 ]{2,12}$/,
    'A course code must be 2–12 letters, digits or spaces.',
    readCode,
  ),
  title: text(0, 80, 'A title must be at most 80 characters.'),
  credits: wholeNumber(1, 12, 'Credits must be 1–12.'),
  score: wholeNumber(
    0,
    100,
    'A score must be a whole number from 0 to 100.',
    /^(\d+)(?:[.,]0{0,2})?\s?%?$/,
  ),
  letter: matching(/^\S{1,4}$/u, 'A letter must be 1–4 characters, with no spaces.', (typed) =>
    plain(typed).toUpperCase(),
  ),
  scaleName: text(1, 60, 'A scale name must be 1–60 characters.'),
  maxPoints: figure('The maximum', 1, HIGHEST_MAX_POINTS),
  classLabel: text(1, 40, 'A class name must be 1–40 characters.'),
  remainingCredits: wholeNumber(1, 999, 'Remaining credits must be a whole number from 1 to 999.'),
  remainingTerms: wholeNumber(1, 21, 'Remaining terms must be a whole number from 1 to 21.'),
  averageCredits: wholeNumber(1, 99, 'Average credits must be a whole number from 1 to 99.'),
};
