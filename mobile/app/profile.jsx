// Profile setup, or with `edit` the same form for the profile on screen.
import { useLocalSearchParams } from 'expo-router';
import { ProfileForm } from '../src/parts/profile/ProfileForm';
import { profileOf } from '../src/store/current';
import { useRecords } from '../src/store/records';

export default function ProfileSetup() {
  const { edit } = useLocalSearchParams();
  const profile = useRecords((state) => (edit ? profileOf(state) : null));
  return <ProfileForm key={profile?.id} profile={profile} />;
}
