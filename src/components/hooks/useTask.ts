import { useEffect, useRef, useState } from 'react';

import type { TaskControl } from '@/lib/task';

import { type Action, useAction } from './useAction';

export interface Task<Args extends unknown[]> extends Action<Args> {
  /** 0–1. */
  fraction: number;
  cancel: () => void;
}

/** A `useAction` for long work, with progress. Leaving the screen cancels it. */
export function useTask<Args extends unknown[]>(
  perform: (task: TaskControl, ...args: Args) => Promise<unknown>,
  describeFailure?: (error: unknown) => string,
): Task<Args> {
  const abortController = useRef<AbortController | null>(null);
  const [fraction, setFraction] = useState(0);
  const action = useAction((...args: Args) => {
    abortController.current = new AbortController();
    setFraction(0);
    return perform(
      { signal: abortController.current.signal, reportProgress: setFraction },
      ...args,
    );
  }, describeFailure);
  useEffect(() => () => abortController.current?.abort(), []);
  return { ...action, fraction, cancel: () => abortController.current?.abort() };
}
