/** A long computation that can pause, so that it never holds up a screen. It yields the part done, from 0 to 1. */
export type Work<Result> = Generator<number, Result, void>;

/** Does all of the work at once. */
export function finished<Result>(work: Work<Result>): Result {
  let step = work.next();
  while (!step.done) step = work.next();
  return step.value;
}
