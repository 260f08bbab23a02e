// The terms in academic order, each with its GPA and class.
import { ListLine, Panel } from '../../ui';
import { counted, dotted, NO_FIGURE, slotCaption } from '../../wording/phrases';
import { openTerm } from '../navigation';

const captionOf = (term) =>
  [
    slotCaption(term),
    dotted(
      term.classLabel,
      counted(term.credits, 'credit'),
      term.needGrade > 0 && `${counted(term.needGrade, 'course')} to grade`,
    ),
  ].join('\n');

export function TermList({ terms }) {
  if (terms.length === 0) return null;
  return (
    <Panel flush title="Terms">
      {terms.map((term) => (
        <ListLine
          key={term.id}
          testID="term-row"
          title={term.label}
          caption={captionOf(term)}
          value={term.gpa ?? NO_FIGURE}
          onPress={() => openTerm(term.id)}
        />
      ))}
    </Panel>
  );
}
