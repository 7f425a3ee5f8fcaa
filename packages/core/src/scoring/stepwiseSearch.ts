/** A computation that yields its estimated progress, from 0 to 1, after each short step. */
export type Steps<Result = void> = Generator<number, Result, void>;

/** Maps the progress of steps onto the interval from startProgress to endProgress. */
export function* scaleProgress<Result>(
  steps: Steps<Result>,
  startProgress: number,
  endProgress: number,
): Steps<Result> {
  let step = steps.next();
  while (!step.done) {
    yield startProgress + step.value * (endProgress - startProgress);
    step = steps.next();
  }
  return step.value;
}

/** Runs steps, but stops and returns undefined after maxCount of them. */
export function* limitSteps<Result>(
  steps: Steps<Result>,
  maxCount: number,
): Steps<Result | undefined> {
  for (let count = 0; count < maxCount; count++) {
    const step = steps.next();
    if (step.done) {
      return step.value;
    }
    yield count / maxCount;
  }
  return undefined;
}

/** A search that its caller runs in short steps, so that it never blocks the JavaScript thread. */
export abstract class StepwiseSearch {
  /** An estimate from 0 to 1 that never decreases. */
  progress = 0;
  isDone = false;
  protected abstract readonly steps: Steps;

  /** Runs up to count iterations, of about 0.2 ms each without a JIT compiler. Returns isDone. */
  runIterations(count: number): boolean {
    for (let iteration = 0; iteration < count && !this.isDone; iteration++) {
      const step = this.steps.next();
      this.isDone = step.done === true;
      this.progress = step.done ? 1 : Math.max(this.progress, step.value);
    }
    return this.isDone;
  }
}
