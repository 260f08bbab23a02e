// Makes the first term open sooner.
import { useEffect } from 'react';

const AFTER_FIRST_PAINT_MS = 100;

/** Loads the course list's libraries while the student reads their CGPA, not when they tap a term. */
export function useTermWarmUp() {
  useEffect(() => {
    const timer = setTimeout(() => require('../term/CourseList'), AFTER_FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, []);
}
