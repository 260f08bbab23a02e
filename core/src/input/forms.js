// The profile, term, course and prediction forms: from typed text to values, or to errors.
import { bandForCourse } from '../scales/grading.js';
import { check, fault, objectOf } from './checking.js';
import { fields, optional, pointsField } from './fields.js';

const profileSchema = objectOf({
  name: fields.profileName,
  institutionType: fields.institutionType,
  scaleId: fields.id,
  programmeYears: fields.programmeYears,
  termsPerYear: fields.termsPerYear,
});

export const readProfileForm = (typed) => check(profileSchema, typed);

const termSchema = objectOf({ label: fields.termLabel });

export const readTermForm = (typed) => check(termSchema, typed);

const courseSchema = objectOf({
  code: fields.code,
  title: fields.title,
  credits: fields.credits,
  score: optional(fields.score),
  letter: optional(fields.letter),
}).test(
  (course, context) =>
    course.score !== null ||
    bandForCourse(context.options.context.scale, course) !== null ||
    fault(context, 'Choose a grade or enter a score.', 'letter'),
);

export function readCourseForm(scale, typed) {
  const result = check(courseSchema, typed, { context: { scale } });
  if (!result.values) return result;
  const { letter } = bandForCourse(scale, result.values);
  return { ...result, values: { ...result.values, letter } };
}

export const targetField = (scale) => pointsField('The target', scale.maxPoints);

/** The credits to come are `credits`, or `terms` times `averageCredits` when `byTerms` is set. */
export function readPredictionForm(scale, typed) {
  const remaining = typed.byTerms
    ? { terms: fields.remainingTerms, averageCredits: fields.averageCredits }
    : { credits: fields.remainingCredits };
  const result = check(objectOf({ target: targetField(scale), ...remaining }), typed);
  if (!result.values) return result;
  const { target, credits, terms, averageCredits } = result.values;
  return {
    ...result,
    values: { target, credits: typed.byTerms ? terms * averageCredits : credits },
  };
}
