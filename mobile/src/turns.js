/** Returns a function that runs async jobs one at a time, whether or not earlier ones failed. */
export function takingTurns() {
  let last = Promise.resolve();
  return (job) => {
    last = last.then(job, job);
    return last;
  };
}
