/** Work that pauses regularly to yield its progress, from 0 to 1. */
export type Incremental<Result> = Generator<number, Result, void>;

export function runToCompletion<Result>(work: Incremental<Result>): Result {
  let step = work.next();
  while (!step.done) {
    step = work.next();
  }
  return step.value;
}
