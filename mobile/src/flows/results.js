// The student's edits: core's rules, applied to the shelf on screen with the clock and new ids.
import * as rules from '@cgpa/core';
import { useUndo } from '../store/activity';
import { currentShelfIdOf, newProfileShelfIdOf, profileOf, shelfIdOf } from '../store/current';
import { ALWAYS, changeRecords, changeShelf, useRecords, withShelves } from '../store/records';

export { newId } from '../services/randomness';

const UNDO_MS = 5000;

const shelfOnScreen = () => currentShelfIdOf(useRecords.getState());

const applying =
  (rule, options) =>
  (values, shelfId = shelfOnScreen()) =>
    changeShelf(shelfId, (shelf) => rule(shelf, values, Date.now()), options);

export const addTerm = applying(rules.addTerm);
export const renameTerm = applying(rules.renameTerm);
export const saveCourse = applying(rules.saveCourse);
export const saveScale = applying(rules.saveScale);
export const deleteRecord = applying(rules.deleteRecord, ALWAYS);
// It adds no record, and a row has nowhere to show a refusal.
export const regradeCourse = applying(rules.regradeCourse, ALWAYS);

export const editProfile = (values) =>
  applying(rules.saveProfile, ALWAYS)({ ...values, id: profileOf(useRecords.getState()).id });

export const addProfile = (values) =>
  changeRecords((state) => {
    const shelfId = newProfileShelfIdOf(state);
    const shelf = rules.saveProfile(state.shelves[shelfId], values, Date.now());
    return { ...withShelves(state, { [shelfId]: shelf }), activeProfileId: values.id };
  });

export const selectProfile = (profile) =>
  changeRecords(() => ({ activeProfileId: profile.id }), ALWAYS);

export const deleteProfile = (profile) => deleteRecord(profile, shelfIdOf(profile));

let undoTimer;

function closeUndo() {
  clearTimeout(undoTimer);
  useUndo.setState(useUndo.getInitialState());
}

/** The delete is written at once. A term's deletes in quick succession share one "Undo". */
export function deleteCourse(id) {
  const course = rules.findLive(useRecords.getState().shelves[shelfOnScreen()], 'course', id);
  if (!course) return;
  deleteRecord(course);
  const earlier = useUndo.getState().courses.filter(({ termId }) => termId === course.termId);
  useUndo.setState({ courses: [...earlier, course] });
  clearTimeout(undoTimer);
  undoTimer = setTimeout(closeUndo, UNDO_MS);
}

export function undoDeletes() {
  const { courses } = useUndo.getState();
  closeUndo();

  applying(rules.restoreCourses, ALWAYS)(courses.map(({ id }) => id));
}

export function purgeOldDeletions() {
  for (const [shelfId, shelf] of Object.entries(useRecords.getState().shelves)) {
    const purged = rules.purgeOldDeletions(shelf, Date.now());
    if (purged !== shelf) changeShelf(shelfId, () => purged, ALWAYS);
  }
}
