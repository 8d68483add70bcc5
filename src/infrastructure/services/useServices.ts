import { createContext, useContext, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { type CalendarDate, getLocalDate } from '@/lib/calendarDate';

import type { Services } from './services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** A tab stays mounted for days, and React Compiler would cache a plain read of the clock. */
export function useToday(): CalendarDate {
  const { getTime } = useServices();
  return useSyncExternalStore(subscribeToAppState, () => getLocalDate(getTime()));
}
