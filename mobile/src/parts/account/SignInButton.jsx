import { PROVIDERS } from '@cgpa/core';
import { useFocusEffect } from 'expo-router';
import { signIn } from '../../flows/signIn';
import { useSignIn } from '../../store/activity';
import { Action, Notice } from '../../ui';

export function SignInButton({
  provider,
  label = `Continue with ${PROVIDERS[provider]}`,
  look = 'outlined',
}) {
  const underWay = useSignIn((state) => state.provider);
  return (
    <Action
      label={label}
      look={look}
      busy={underWay === provider && 'Signing in…'}
      disabled={underWay !== null && underWay !== provider}
      onPress={() => signIn(provider)}
    />
  );
}

const forgetOnLeaving = () => () => useSignIn.setState({ problem: null });

export function SignInProblem() {
  useFocusEffect(forgetOnLeaving);
  return <Notice tone="bad" message={useSignIn((state) => state.problem)} />;
}
