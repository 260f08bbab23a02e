// Renaming and deleting a term.
import { readTermForm } from '@cgpa/core';
import { memo } from 'react';
import { deleteRecord, renameTerm } from '../../flows/results';
import { Action, Cluster, Entry, Notice, Prompt } from '../../ui';
import { counted } from '../../wording/phrases';
import { Confirm } from '../forms/Confirm';
import { Opener } from '../forms/Opener';
import { useForm } from '../forms/useForm';
import { goBack } from '../navigation';

function RenameTerm({ term, onClose }) {
  const form = useForm(() => ({ label: term.label }), readTermForm, { live: ['label'] });
  const save = () =>
    form.submit(({ label }) => {
      renameTerm({ id: term.id, label });
      onClose();
    });
  return (
    <Prompt
      title="Name this term"
      onDismiss={onClose}
      actions={<Action label="Save" onPress={save} />}
    >
      <Entry
        label="Term name"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={save}
        {...form.bind('label')}
      />
      <Notice tone="bad" message={form.problem} />
    </Prompt>
  );
}

export const TermActions = memo(function TermActions({ courseCount, ...term }) {
  function remove() {
    deleteRecord({ type: 'term', id: term.id });
    goBack();
  }
  const message =
    courseCount > 0
      ? `This also deletes its ${counted(courseCount, 'course')}, and cannot be undone.`
      : 'It has no courses.';
  return (
    <Cluster justify="space-between">
      <Opener label="Rename term" icon="edit-2" look="quiet">
        {(close) => <RenameTerm term={term} onClose={close} />}
      </Opener>
      <Opener label="Delete term" icon="trash-2" look="quietDanger">
        {(close) => (
          <Confirm
            title={`Delete ${term.label}?`}
            message={message}
            label="Delete"
            onConfirm={remove}
            onClose={close}
          />
        )}
      </Opener>
    </Cluster>
  );
});
