import type { TaskControl } from './task';

/** Returns a control for one step of `task`. Its progress of 0–1 maps to `start`–`end`. */
export function createSubtask(task: TaskControl, start: number, end: number): TaskControl {
  return {
    signal: task.signal,
    reportProgress: (fraction) => task.reportProgress(start + fraction * (end - start)),
  };
}
