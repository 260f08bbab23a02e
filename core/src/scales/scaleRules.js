// What makes a custom scale valid, for the editor and the server alike. All faults are named at once.
import { array, ValidationError } from 'yup';
import { formatFigure } from '../grades/hundredths.js';
import { check, fault, objectOf } from '../input/checking.js';
import { fields, pointsField } from '../input/fields.js';

export const MOST_BANDS = 20;
export const MOST_CLASSES = 12;

const BAND_RANGE = {
  name: (band) => (fields.letter.accepts(band.letter) ? band.letter : 'A band'),
  ends: (band) => [band.minScore, band.maxScore],
  end: fields.score,
  format: String,
};

const CLASS_RANGE = {
  name: (row) => (fields.classLabel.accepts(row.label) ? row.label : 'A class'),
  ends: (row) => [row.minCgpa, row.maxCgpa],
  end: pointsField('A bound'),
  format: formatFigure,
};

const span = (from, to, format = String) =>
  from === to ? format(from) : `${format(from)}–${format(to)}`;

/** Rows with an unreadable end have a fault of their own, and are left out of the comparisons. */
const rangesOf = (rows, kind) =>
  rows
    .filter((row) => kind.ends(row).every(kind.end.accepts))
    .map((row) => ({ name: kind.name(row), from: kind.ends(row)[0], to: kind.ends(row)[1] }));

function rangeFaults(rows, kind) {
  const ranges = rangesOf(rows, kind);
  return ranges.flatMap((range, position) => {
    if (range.from > range.to) return [`${range.name} starts above where it ends.`];
    return ranges.slice(position + 1).flatMap((other) => {
      const from = Math.max(range.from, other.from);
      const to = Math.min(range.to, other.to);
      return from <= to
        ? [`${range.name} and ${other.name} overlap at ${span(from, to, kind.format)}.`]
        : [];
    });
  });
}

function gapFaults(bands) {
  const ranges = rangesOf(bands, BAND_RANGE).filter(({ from, to }) => from <= to);
  const faults = [];
  let uncovered = 0;
  for (const { from, to } of [...ranges.sort((a, b) => a.from - b.from), { from: 101, to: 101 }]) {
    if (from > uncovered) faults.push(`No grade covers ${span(uncovered, from - 1)}.`);
    uncovered = Math.max(uncovered, to + 1);
  }
  return faults;
}

function repeatedLetterFaults(bands) {
  const letters = bands
    .map(({ letter }) => letter)
    .filter(fields.letter.accepts)
    .map(fields.letter.read);
  return letters
    .filter((letter, position) => letters.indexOf(letter) !== position)
    .map((letter) => `The letter ${letter} is used more than once.`);
}

const bandFaults = (bands) => [
  ...gapFaults(bands),
  ...rangeFaults(bands, BAND_RANGE),
  ...repeatedLetterFaults(bands),
  ...(bands.some((band) => band.points > 0)
    ? []
    : ['At least one grade must be worth more than 0 points.']),
];

const rowsOf = (rules, kind, findFaults) =>
  array(objectOf(rules, (message, row) => `${kind.name(row)}: ${message}`)).test(
    (rows, context) => {
      const faults = findFaults(rows).map((message) => fault(context, message));
      return faults.length === 0 || new ValidationError(faults);
    },
  );

const schemaUpTo = (maxPoints) =>
  objectOf({
    name: fields.scaleName,
    institutionType: fields.institutionType,
    maxPoints: fields.maxPoints,
  }).shape({
    bands: rowsOf(
      {
        id: fields.id,
        letter: fields.letter,
        minScore: fields.score,
        maxScore: fields.score,
        points: pointsField('Points', maxPoints),
      },
      BAND_RANGE,
      bandFaults,
    ),
    classes: rowsOf(
      {
        id: fields.id,
        label: fields.classLabel,
        minCgpa: pointsField('A bound', maxPoints),
        maxCgpa: pointsField('A bound', maxPoints),
      },
      CLASS_RANGE,
      (classes) => rangeFaults(classes, CLASS_RANGE),
    ),
  });

const isListOfRows = (rows, most) =>
  Array.isArray(rows) &&
  rows.length <= most &&
  rows.every((row) => typeof row === 'object' && row !== null);

/** A form's text is read first. With `strict`, for a stored or sent scale, values must be exact. */
export function readScale(scale, { strict = false } = {}) {
  // Checked first, since comparing every pair of an unbounded list would be slow.
  if (!isListOfRows(scale.bands, MOST_BANDS) || !isListOfRows(scale.classes, MOST_CLASSES)) {
    const message = `A scale has a list of up to ${MOST_BANDS} bands and one of up to ${MOST_CLASSES} classes.`;
    return { values: null, errors: { bands: message }, faults: [message] };
  }
  const maxPoints = strict ? scale.maxPoints : fields.maxPoints.read(scale.maxPoints);
  const schema = schemaUpTo(fields.maxPoints.accepts(maxPoints) ? maxPoints : undefined);
  return check(schema, scale, { strict });
}
