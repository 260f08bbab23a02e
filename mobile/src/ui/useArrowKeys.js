// Keyboard movement in a dropdown.
import { useRef } from 'react';

const STEPS = { ArrowDown: 1, ArrowUp: -1 };

/** Returns the props for each row of a list, so that the arrow keys move through it in a browser. */
export function useArrowKeys(startAt) {
  const rows = useRef([]);
  const started = useRef(false);
  return (position) => ({
    ref(row) {
      rows.current[position] = row;
      if (!row || position !== startAt || started.current) return;
      started.current = true;
      // After the modal has moved the focus into itself.
      requestAnimationFrame(() => rows.current[position]?.focus?.());
    },
    onKeyDown(event) {
      if (!STEPS[event.key]) return;
      event.preventDefault();
      rows.current[position + STEPS[event.key]]?.focus();
    },
  });
}
