import { act } from '@testing-library/react-native';

import { POLL_INTERVAL_MS } from '@/features/sync/data/createSyncEngine';

import type { TestDevice } from './createTestDevice';

/** Lets the rendered app's sync run for `durationMs`. It never runs in a test otherwise. */
export async function advanceSync(
  { clock, services }: TestDevice,
  durationMs = POLL_INTERVAL_MS,
): Promise<void> {
  clock.advance(durationMs);
  await act(() => services.advanceTimers(durationMs));
}
