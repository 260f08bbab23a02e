// Dashboard's empty state.
import { useActiveAccount } from '../../store/current';
import { Action, Panel, Words } from '../../ui';
import { goTo, openNewProfile } from '../navigation';

export function NoProfile() {
  const account = useActiveAccount();
  return (
    <Panel>
      <Words>There is no profile to show yet.</Words>
      <Action label="Add profile" icon="plus" onPress={openNewProfile} />
      {account && (
        <Action label="Look for a backup" look="outlined" onPress={() => goTo('/restore')} />
      )}
    </Panel>
  );
}
