import NetInfo from '@react-native-community/netinfo';
import { fetch } from 'expo/fetch';
import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { startTimer } from '@/lib/startTimer';

import { cloudFiles } from './cloudFiles';
import type { SyncServices } from '../services/syncServices';

/** A sync that is running when the phone locks can still read its token. */
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export function createSyncServices(): SyncServices {
  // By default, NetInfo checks the connection with a request to Google every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    cloudFiles,
    tokenStore: {
      getItem: (key) => getItemAsync(key, KEYCHAIN_OPTIONS),
      setItem: (key, value) => setItemAsync(key, value, KEYCHAIN_OPTIONS),
      removeItem: (key) => deleteItemAsync(key, KEYCHAIN_OPTIONS),
    },
    // NetInfo reports null while the state is unknown.
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    startTimer,
    fetch: (request) => fetch(request),
    serverUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:8000',
  };
}
