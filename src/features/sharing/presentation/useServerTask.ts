import { type Task, useTask } from '@/components/hooks/useTask';
import { type TaskControl, TaskCancelledError } from '@/lib/task';

import { describeSharingError } from './describeSharingError';

/** A `useTask` that sends requests. A request that is aborted by cancelling is not a failure. */
export function useServerTask<Args extends unknown[]>(
  perform: (task: TaskControl, ...args: Args) => Promise<unknown>,
  describeFailure = describeSharingError,
): Task<Args> {
  return useTask(
    (task, ...args: Args) =>
      perform(task, ...args).catch((error: unknown) => {
        throw task.signal.aborted ? new TaskCancelledError() : error;
      }),
    describeFailure,
  );
}
