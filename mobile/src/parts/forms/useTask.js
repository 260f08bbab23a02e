import { Refusal } from '@cgpa/core';
import { useState } from 'react';

/** Refusals and backend failures are worded for the student. Anything else is not. */
export const messageOf = (error) =>
  error instanceof Refusal || error.name === 'ApiFailure'
    ? error.message
    : 'That did not work. Please try again.';

/** Runs what a button does, and keeps whether it is `busy` and the `problem` if it failed. */
export function useTask() {
  const [state, setState] = useState({ busy: false, problem: null });
  async function run(task) {
    setState({ busy: true, problem: null });
    try {
      await task();
      setState({ busy: false, problem: null });
    } catch (error) {
      setState({ busy: false, problem: messageOf(error) });
    }
  }
  return { ...state, run };
}
