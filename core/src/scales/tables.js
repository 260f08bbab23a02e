// Grade and class tables that several built-in scales share.
// A grade is [letter, lowest score, points] and a class is [label, lowest CGPA], highest first.

export const FIVE_POINT_GRADES = [
  ['A', 70, 5],
  ['B', 60, 4],
  ['C', 50, 3],
  ['D', 45, 2],
  ['E', 40, 1],
  ['F', 0, 0],
];

export const GRADES_WITHOUT_E = FIVE_POINT_GRADES.filter(([letter]) => letter !== 'E');

const POLYTECHNIC_STEPS = [
  [75, 4],
  [70, 3.5],
  [65, 3.25],
  [60, 3],
  [55, 2.75],
  [50, 2.5],
  [45, 2.25],
  [40, 2],
  [0, 0],
];

/** Polytechnics agree on scores and points, and differ only in their letters. */
export const polytechnicGrades = (letters) =>
  letters.split(' ').map((letter, step) => [letter, ...POLYTECHNIC_STEPS[step]]);

const DEGREE_LABELS = [
  'First Class',
  'Second Class Upper',
  'Second Class Lower',
  'Third Class',
  'Pass',
];

/** Four bounds leave out the Pass degree. */
export const degreeClasses = (...bounds) => [
  ...bounds.map((bound, rank) => [DEGREE_LABELS[rank], bound]),
  ['Fail', 0],
];

export const UNIVERSITY_CLASSES = degreeClasses(4.5, 3.5, 2.4, 1.5, 1);

export const POLYTECHNIC_CLASSES = [
  ['Distinction', 3.5],
  ['Upper Credit', 3],
  ['Lower Credit', 2.5],
  ['Pass', 2],
  ['Fail', 0],
];

export const COLLEGE_PASS_CLASSES = [
  ['Distinction', 4.5],
  ['Credit', 3.5],
  ['Merit', 2.4],
  ['Pass', 1.5],
];
