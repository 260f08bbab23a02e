// One shelf's profiles, to open, attach or delete.
import { INSTITUTIONS } from '@cgpa/core';
import { View } from 'react-native';
import { deleteProfile, selectProfile } from '../../flows/results';
import { profileOf, profilesOn } from '../../store/current';
import { useRecords } from '../../store/records';
import { Action, Cluster, Panel, Words } from '../../ui';
import { dotted } from '../../wording/phrases';
import { Confirm } from '../forms/Confirm';
import { Opener } from '../forms/Opener';
import { goTo } from '../navigation';
import { AttachButton } from './AttachOffer';

function ProfileLine({ profile, attachTo }) {
  const inUse = useRecords((state) => profileOf(state) === profile);
  const where = profile.accountId ? 'from this device and from the cloud' : 'from this device';

  function show() {
    selectProfile(profile);
    goTo('/dashboard');
  }

  return (
    <Panel testID="profile-row" role="group" aria-label={profile.name} keyCard={inUse}>
      <View>
        <Words kind="strong">{profile.name}</Words>
        <Words kind="caption">
          {dotted(INSTITUTIONS[profile.institutionType].label, inUse && 'In use')}
        </Words>
      </View>
      <Cluster>
        {!inUse && <Action label="Open" look="outlined" onPress={show} />}
        {attachTo && <AttachButton profile={profile} account={attachTo} />}
        <Opener label="Delete profile" look="quietDanger">
          {(close) => (
            <Confirm
              title={`Delete ${profile.name}?`}
              message={`Its terms and courses will be deleted ${where}. This cannot be undone.`}
              label="Delete"
              onConfirm={() => deleteProfile(profile)}
              onClose={close}
            />
          )}
        </Opener>
      </Cluster>
    </Panel>
  );
}

export function ProfileLines({ shelfId, attachTo }) {
  const shelf = useRecords((state) => state.shelves[shelfId]);
  const profiles = shelf ? profilesOn(shelf) : [];
  if (profiles.length === 0) return <Words tone="secondary">No profiles here yet.</Words>;
  return profiles.map((profile) => (
    <ProfileLine key={profile.id} profile={profile} attachTo={attachTo} />
  ));
}
