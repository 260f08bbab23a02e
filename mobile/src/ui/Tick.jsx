// A check box.
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';
import { Words } from './Words';

export function Tick({ label, checked, onChange }) {
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
    >
      <Glyph name={checked ? 'check-square' : 'square'} tone="primary" />
      <Words>{label}</Words>
    </Tappable>
  );
}
