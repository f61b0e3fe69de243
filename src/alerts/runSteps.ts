import type { Steps } from './planAlerts';

/** Half a frame at 60 Hz. */
const TIME_SLICE_MS = 8;

/** Runs `steps` to its result, returning to the event loop after each time slice. */
export async function runSteps<Result>(steps: Steps<Result>): Promise<Result> {
  let sliceStartMs = performance.now();
  let step = steps.next();
  while (!step.done) {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
    step = steps.next();
  }
  return step.value;
}
