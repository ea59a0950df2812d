/** The returned function runs its tasks one after another. One that fails holds up no other. */
export function takeTurns() {
  let last: Promise<unknown> = Promise.resolve();
  return function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    const done = last.then(task);
    last = done.catch(() => {});
    return done;
  };
}
