/** Gives a function that runs jobs one at a time, in order. A failure reaches only its caller. */
export function createQueue() {
  let last = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}
