import { type JobResult, runJob } from './runJob';
import type { SyncContext } from './syncContext';
import type { SyncStore } from './syncStore';
import { getJobKey, getRetryDelayMs, type JobTarget, type SyncJob } from '../domain/syncJob';

export interface JobQueue {
  /** Runs the job within `delayMs`, unless it is running or backing off after a failure. */
  enqueue: (target: JobTarget, delayMs: number) => void;
  /** Runs the job on the next tick, unless it is running. */
  expedite: (target: JobTarget) => void;
  /** Runs the job as soon as its home is free, and resolves after that attempt. */
  run: (target: JobTarget) => Promise<void>;
  /** Runs `action` while no job of the home runs. */
  runExclusively: <Result>(homeId: string | null, action: () => Promise<Result>) => Promise<Result>;
  /** A queue that is not running has no timers. Its jobs stay in the store. */
  setRunning: (isRunning: boolean) => void;
}

type Attempts = Pick<SyncJob, 'attemptCount' | 'problem' | 'isWaiting'>;

const NO_ATTEMPTS: Attempts = { attemptCount: 0, problem: null, isWaiting: false };

/** Each job has a timer of its own, so a clock that jumps cannot postpone it. */
export function createJobQueue(
  context: SyncContext,
  store: SyncStore,
  onJobEnd: (target: JobTarget, result: JobResult) => void,
): JobQueue {
  const { ledger, services } = context;
  const cancelByKey = new Map<string, () => void>();
  const activeKeys = new Set<string>();
  const lastRunByHomeId = new Map<string | null, Promise<unknown>>();
  let isRunning = false;

  const findJob = (target: JobTarget): SyncJob | undefined =>
    store.getState().jobs[getJobKey(target)];

  function schedule(target: JobTarget, delayMs: number, attempts?: Attempts): void {
    const key = getJobKey(target);
    if (!isRunning || activeKeys.has(key)) return;
    const { homeId, transport } = target;
    const nextAttemptAt = ledger.getTime() + delayMs;
    const job = {
      ...(attempts ?? findJob(target) ?? NO_ATTEMPTS),
      homeId,
      transport,
      nextAttemptAt,
    };
    store.setState(({ jobs }) => ({ jobs: { ...jobs, [key]: job } }));
    cancelByKey.get(key)?.();
    const cancel = services.startTimer(() => run(target), delayMs);
    cancelByKey.set(key, cancel);
  }

  function enqueue(target: JobTarget, delayMs: number): void {
    const job = findJob(target);
    if (job && (job.problem !== null || job.nextAttemptAt <= ledger.getTime() + delayMs)) return;
    schedule(target, delayMs);
  }

  function recordResult(target: JobTarget, { outcome, problem }: JobResult): void {
    const key = getJobKey(target);
    if (outcome !== 'failed' && outcome !== 'obsolete') {
      const { lastSuccessTimes } = store.getState();
      store.setState({ lastSuccessTimes: { ...lastSuccessTimes, [key]: ledger.getTime() } });
    }
    const previous = findJob(target) ?? NO_ATTEMPTS;
    if (outcome === 'failed' || outcome === 'waiting') {
      const attemptCount = previous.problem === problem ? previous.attemptCount + 1 : 1;
      const attempts = { attemptCount, problem, isWaiting: outcome === 'waiting' };
      schedule(target, getRetryDelayMs(attemptCount, Math.random()), attempts);
    } else if (outcome === 'hasMore') {
      schedule(target, 0, { ...NO_ATTEMPTS, isWaiting: previous.isWaiting });
    } else {
      cancelByKey.get(key)?.();
      const { [key]: _finishedJob, ...jobs } = store.getState().jobs;
      store.setState({ jobs });
    }
  }

  const runExclusively: JobQueue['runExclusively'] = (homeId, action) => {
    const result = Promise.resolve(lastRunByHomeId.get(homeId)).then(action, action);
    lastRunByHomeId.set(homeId, result);
    return result;
  };

  function run(target: JobTarget): Promise<void> {
    const key = getJobKey(target);
    cancelByKey.get(key)?.();
    activeKeys.add(key);
    return runExclusively(target.homeId, async () => {
      const result = isRunning ? await runJob(context, target) : null;
      activeKeys.delete(key);
      if (result === null || !isRunning) return;
      recordResult(target, result);
      onJobEnd(target, result);
    });
  }

  function setRunning(newIsRunning: boolean): void {
    isRunning = newIsRunning;
    if (!isRunning) for (const cancel of cancelByKey.values()) cancel();
  }

  return { enqueue, expedite: (target) => schedule(target, 0), run, runExclusively, setRunning };
}
