// The frame of every form control.
import { Pile } from './layout';
import { Words } from './Words';

/** A form control with its label above it, and its error or else its hint below. */
export function Labelled({ label, error, hint, noteId, style, children }) {
  return (
    <Pile space="tiny" style={style}>
      {label && <Words kind="label">{label}</Words>}
      {children}
      {error ? (
        <Words kind="caption" tone="bad" role="alert" id={noteId}>
          {error}
        </Words>
      ) : (
        hint && (
          <Words kind="caption" aria-live="polite" id={noteId}>
            {hint}
          </Words>
        )
      )}
    </Pile>
  );
}
