export type InTurn = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Runs jobs one at a time, in order. A job that fails doesn't hold up the next. */
export function takeTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return job => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}

/** Lets touches and drawing through in the middle of a long job. */
export function yieldToScreen(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

export function inBatches<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}
