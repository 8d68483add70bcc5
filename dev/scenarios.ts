import type { Services } from '@/infrastructure/services/services';

/** Prepares the stand-ins for `?scenario=NAME`. */
export async function loadScenario(name: string, services: Services): Promise<void> {}
