// Asks before something that is hard to undo.
import { Action, Notice, Prompt, Words } from '../../ui';
import { useTask } from './useTask';

/** A confirm step. It closes when `onConfirm` has worked, and says why when it has not. */
export function Confirm({ title, message, label, look = 'danger', onConfirm, onClose, children }) {
  const task = useTask();
  const confirm = () =>
    task.run(async () => {
      await onConfirm();
      onClose();
    });
  return (
    <Prompt
      title={title}
      onDismiss={onClose}
      actions={
        <Action label={label} look={look} busy={task.busy && 'Working…'} onPress={confirm} />
      }
    >
      {message && <Words>{message}</Words>}
      {children}
      <Notice tone="bad" message={task.problem} />
    </Prompt>
  );
}
