// Sends a newcomer to Welcome and everyone else to Dashboard.
import { Redirect } from 'expo-router';
import { useIsNewcomer } from '../src/store/current';

export default function Start() {
  return <Redirect href={useIsNewcomer() ? '/welcome' : '/dashboard'} />;
}
