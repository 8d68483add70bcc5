/** Lets long-running work report progress and be cancelled. */
export interface TaskControl {
  signal: AbortSignal;
  /** `fraction` is 0–1. */
  reportProgress: (fraction: number) => void;
}

export class TaskCancelledError extends Error {
  constructor() {
    super('The task was cancelled');
  }
}

/** For callers that neither cancel nor show progress. */
export const BACKGROUND_TASK: TaskControl = {
  signal: new AbortController().signal,
  reportProgress: () => undefined,
};

/** Reports `fraction`, yields to the event loop so the screen updates, and throws if cancelled. */
export async function advanceTask(task: TaskControl, fraction: number): Promise<void> {
  task.reportProgress(fraction);
  await new Promise((resolve) => setTimeout(resolve, 0));
  if (task.signal.aborted) throw new TaskCancelledError();
}
