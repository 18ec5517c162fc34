/** Long synchronous work that yields at least every few milliseconds, optionally with its progress from 0 to 1. */
export type Task<Result> = Generator<number | undefined, Result, undefined>;

export type TaskOptions = { signal?: AbortSignal; onProgress?: (fraction: number) => void };

const TIME_SLICE_MS = 30;

export class CancelledError extends Error {
  constructor() {
    super("The task was cancelled through its signal.");
  }
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancelledError();
}

export function yieldToUi(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** For asynchronous loops: the returned function yields to the UI when a time slice has been used up. */
export function createTimeSlicer(signal?: AbortSignal): () => Promise<void> {
  let sliceEndMs = performance.now() + TIME_SLICE_MS;
  return async () => {
    throwIfCancelled(signal);
    if (performance.now() < sliceEndMs) return;
    await yieldToUi();
    sliceEndMs = performance.now() + TIME_SLICE_MS;
  };
}

/** Runs `task` in time slices, so that the UI handles input and draws between them. */
export async function runTask<Result>(task: Task<Result>, { signal, onProgress }: TaskOptions = {}): Promise<Result> {
  let progress = 0;
  for (;;) {
    throwIfCancelled(signal);
    const sliceEndMs = performance.now() + TIME_SLICE_MS;
    do {
      const step = task.next();
      if (step.done) return step.value;
      progress = step.value ?? progress;
    } while (performance.now() < sliceEndMs);
    onProgress?.(progress);
    await yieldToUi();
  }
}
