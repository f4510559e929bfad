/** Runs a job once its cost fits beside those already running. */
export type Budget = <Result>(cost: number, job: () => Promise<Result>) => Promise<Result>;

/** Bounds the total cost of running jobs, first come first served. A job over the capacity runs alone. */
export function budgetOf(capacity: number): Budget {
  const waiting: { cost: number; start: () => void }[] = [];
  let spent = 0;

  function admit(): void {
    for (let next = waiting[0]; next && (spent === 0 || spent + next.cost <= capacity); next = waiting[0]) {
      waiting.shift();
      spent += next.cost;
      next.start();
    }
  }

  return async (cost, job) => {
    await new Promise<void>((start) => {
      waiting.push({ cost, start });
      admit();
    });
    try {
      return await job();
    } finally {
      spent -= cost;
      admit();
    }
  };
}
