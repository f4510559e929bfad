export type Turn = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Makes a queue that runs its tasks one at a time, in order. A failure does not stop the next. */
export function inTurn(): Turn {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
