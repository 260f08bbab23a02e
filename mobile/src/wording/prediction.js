// The words of a prediction.
import { formatFigure } from '@cgpa/core';
import { counted } from './phrases';
import { bestOutcome } from './remarks';

export const VERDICTS = {
  achievable: 'Achievable',
  unreachable: 'Not achievable',
  secured: 'Already secured',
};

export const requiredAverage = ({ average }) =>
  `${average.justOver ? 'just over ' : ''}${average.figure}`;

/** A letter is read aloud by its name: "an A", "an F", "a B". */
const withArticle = (letter) => `${/^[AEFHILMNORSX8]/i.test(letter) ? 'an' : 'a'} ${letter}`;

export function explanation({ verdict, nearest, securedWhatever, best }) {
  if (verdict === 'unreachable') return `Top grades would give ${bestOutcome(best)}.`;
  if (securedWhatever) return 'You stay at or above this target whatever your remaining results.';
  if (verdict === 'secured')
    return 'You reach this target, provided you pass every remaining course.';
  return nearest.fallsShort
    ? `You need a little above ${withArticle(nearest.letter)} average.`
    : `You get there with ${withArticle(nearest.letter)} average.`;
}

export const targetSummary = (target, prediction, credits) =>
  `Your target of ${formatFigure(target)} over about ${counted(credits, 'more credit')}: ${VERDICTS[prediction.verdict].toLowerCase()}. ${explanation(prediction)}`;
