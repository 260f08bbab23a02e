// Every sentence of a remark. They are calm and factual, and never speak of probation or
// withdrawal, since schools' thresholds differ.
import { counted, listed, plainPoints } from './phrases';

const average = ({ figure, justOver }) => `${justOver ? 'just over' : 'of'} ${figure}`;

const timeLeft = ({ termsLeft, creditsLeft }) =>
  `your last ${termsLeft === 1 ? 'term' : counted(termsLeft, 'term')} (about ${counted(creditsLeft, 'credit')})`;

export const bestOutcome = ({ gpa, onceRounded }) => `${gpa}${onceRounded ? ' once rounded' : ''}`;

function whatKeeps({ prediction, classLabel }) {
  if (prediction.securedWhatever) return `Any result next term keeps ${classLabel}.`;
  // Only rounding holds the class, and top grades cannot lower a CGPA.
  if (prediction.verdict === 'unreachable') return `Top grades next term keep ${classLabel}.`;
  return `A GPA ${average(prediction.average)} next term keeps ${classLabel}.`;
}

const SENTENCES = {
  ungraded: ({ count }) =>
    count === 1
      ? '1 course needs a grade and is not counted.'
      : `${count} courses need a grade and are not counted.`,

  roundedUp: ({ gpa, exact, unroundedClass }) =>
    `${gpa} is rounded up from ${exact}. A school that does not round would record ${unroundedClass ?? 'no class'}.`,

  retake: ({ codes }) => `${counted(codes.length, 'course')} to retake: ${listed(codes)}.`,

  nearLine: (fact) =>
    `${fact.margin ? `${fact.margin} above the line.` : 'On the line.'} ${whatKeeps(fact)}`,

  withinReach: (fact) =>
    `${fact.classLabel} is ${fact.gap} away. It takes an average ${average(fact.prediction.average)} in ${timeLeft(fact)}.`,

  outOfReach({ prediction: { best }, ...outlook }) {
    const outcome = [bestOutcome(best), best.classLabel].filter(Boolean).join(', ');
    return `Top grades in ${timeLeft(outlook)} would give ${outcome}.`;
  },

  trend({ direction, by, since, fromClass }) {
    if (direction === 0) return `Steady since ${since}.`;
    return `${direction > 0 ? 'Up' : 'Down'} ${by} since ${since}${fromClass ? `, from ${fromClass}` : ''}.`;
  },

  failed: ({ codes }) => `${counted(codes.length, 'course')} not passed: ${listed(codes)}.`,

  bestTerm: () => 'Your best term so far.',

  moved: ({ direction, by, from, to }) =>
    direction === 0
      ? `This term kept your CGPA at ${to}.`
      : `This term ${direction > 0 ? 'raised' : 'lowered'} your CGPA by ${by}, from ${from} to ${to}.`,
};

export const sentenceFor = (fact) => SENTENCES[fact.kind](fact);

export const NO_RESULTS_YET = 'Add a term and its courses to see your CGPA.';

export const NO_CLASS = 'No class on this scale';

export const encouragement = ({ retakes }) =>
  retakes.length > 0
    ? 'Results like these are hard. Your course adviser can help you plan your retakes.'
    : 'Results like these are hard. Your course adviser can help you plan what comes next.';

export const placeOnLadder = (gpa) => `You are here, at ${gpa}`;

export const working = ({ points, credits, gpa }) =>
  `${plainPoints(points)} ${points === 100 ? 'point' : 'points'} ÷ ${counted(credits, 'credit')} = ${gpa}`;

export const creditsPassed = ({ passedCredits, credits }) =>
  `${passedCredits} of ${counted(credits, 'credit')} passed`;

export const assumption = ({ termsLeft, creditsPerTerm }, { programmeYears }) =>
  `Forecasts assume ${counted(termsLeft, 'more term')} of your ${programmeYears}-year programme, at your average so far of about ${counted(creditsPerTerm, 'credit')} a term.`;

export const trendInWords = (terms, classLines) =>
  [
    'Trend chart.',
    ...terms.map((term) => `${term.label}: GPA ${term.gpa}, CGPA ${term.running.gpa}.`),
    ...classLines.map((line) => `${line.label} starts at ${line.figure}.`),
  ].join(' ');
