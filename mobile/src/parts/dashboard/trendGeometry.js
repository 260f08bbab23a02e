// Where the trend chart's marks go. Values are in hundredths, and positions in dp.
import { classesHighestFirst, formatHundredths, lowerBound, slotLabel } from '@cgpa/core';

export const CHART_HEIGHT = 168;

const MARGIN = { top: 16, right: 16, bottom: 28, left: 44 };
const LEAST_SPAN = 50;
const LINE_LABEL_HEIGHT = 16;
const TERM_LABEL_WIDTH = 44;

/** The class lines just above and just below the CGPA come first: they are the ones that matter. */
function nearbyLines({ scale, shown }, figures) {
  const lines = classesHighestFirst(scale)
    .map((gradeClass) => ({ label: gradeClass.label, value: lowerBound(gradeClass) }))
    .filter(({ value }) => value > 0);
  const nearest = [
    lines.find(({ value }) => value <= shown),
    lines.findLast(({ value }) => value > shown),
  ];
  const crossed = lines.filter(
    ({ value }) => value >= Math.min(...figures) && value <= Math.max(...figures),
  );
  return [...new Set([...nearest, ...crossed])].filter(Boolean);
}

export function trendGeometry(standing, width) {
  const terms = standing.gradedTerms;
  const figures = terms.map((term) => term.shown);
  const lines = nearbyLines(standing, figures);
  const values = [...figures, ...lines.map(({ value }) => value)];
  const span = Math.max(Math.max(...values) - Math.min(...values), LEAST_SPAN);
  const top = (Math.max(...values) + Math.min(...values) + span) / 2;
  const yOf = (value) =>
    MARGIN.top + ((top - value) / span) * (CHART_HEIGHT - MARGIN.top - MARGIN.bottom);
  const step = (width - MARGIN.left - MARGIN.right) / (terms.length - 1);
  const labelEvery = Math.ceil(TERM_LABEL_WIDTH / step);

  const classLines = [];
  for (const { label, value } of lines) {
    const y = yOf(value);
    const crowded = classLines.some((line) => Math.abs(line.y - y) < LINE_LABEL_HEIGHT);
    if (!crowded) classLines.push({ label, figure: formatHundredths(value), y });
  }

  return {
    left: MARGIN.left,
    classLines,
    points: terms.map((term, position) => ({
      id: term.id,
      x: MARGIN.left + position * step,
      gpaY: yOf(term.shown),
      cgpaY: yOf(term.running.shown),
      // Counted from the end, so that the latest term is always named.
      label: (terms.length - 1 - position) % labelEvery === 0 ? slotLabel(term) : null,
    })),
  };
}
