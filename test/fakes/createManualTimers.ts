import type { SyncServices } from '@/infrastructure/services/syncServices';

export interface ManualTimers extends Pick<SyncServices, 'startTimer'> {
  /** Runs and awaits, in order, each timer that is due within `durationMs`, new ones included. */
  advanceTimers: (durationMs: number) => Promise<void>;
  getTimerCount: () => number;
}

/** Timers that fire only when a test advances them, so sync never runs behind a test's back. */
export function createManualTimers(): ManualTimers {
  const timers = new Set<{ dueTime: number; callback: () => unknown }>();
  let time = 0;
  return {
    startTimer(callback, delayMs) {
      const timer = { dueTime: time + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    async advanceTimers(durationMs) {
      const endTime = time + durationMs;
      for (;;) {
        const [timer] = [...timers].sort((a, b) => a.dueTime - b.dueTime);
        if (!timer || timer.dueTime > endTime) break;
        timers.delete(timer);
        time = timer.dueTime;
        await timer.callback();
      }
      time = endTime;
    },
    getTimerCount: () => timers.size,
  };
}
