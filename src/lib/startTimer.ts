/** Calls `callback` once, after `delayMs`. Returns a function that cancels the timer. */
export function startTimer(callback: () => unknown, delayMs: number): () => void {
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
}
