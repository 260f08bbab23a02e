// Offered after a sign-in, in place of Profile setup, when the account may have a backup.
import { Redirect } from 'expo-router';
import { restoreByMerging } from '../src/flows/restore';
import { useTask } from '../src/parts/forms/useTask';
import { goBack, goHome, openNewProfile } from '../src/parts/navigation';
import { useActiveAccount } from '../src/store/current';
import { Action, Notice, Page, Panel, Words } from '../src/ui';

export default function RestoreOffer() {
  const account = useActiveAccount();
  const task = useTask();
  if (!account) return <Redirect href="/" />;
  const restore = () => task.run(() => restoreByMerging(account.id).then(goHome));
  return (
    <Page title="Your backup" caption={account.displayName} onBack={goBack}>
      <Panel keyCard>
        <Words>Bring the results that you backed up onto this device.</Words>
        <Notice tone="bad" message={task.problem} />
        <Action
          label="Restore from cloud"
          icon="download-cloud"
          busy={task.busy && 'Restoring…'}
          onPress={restore}
        />
      </Panel>
      <Action label="Set up a new profile" look="quiet" onPress={openNewProfile} />
    </Page>
  );
}
