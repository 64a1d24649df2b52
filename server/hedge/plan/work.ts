/** A long computation that yields wherever it can be paused, so that a server stays responsive. */
export type Work<Result> = Generator<void, Result, void>;

/** Runs it without a pause. */
export function finish<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}
