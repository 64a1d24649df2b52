/** Lets callers who want the same thing at the same time share one run of it. */
export function sharedWork<Result>(): (key: string, run: () => Promise<Result>) => Promise<Result> {
  const running = new Map<string, Promise<Result>>();
  return (key, run) => {
    const work = running.get(key) ?? run().finally(() => running.delete(key));
    running.set(key, work);
    return work;
  };
}
