import type { KeyValueStorage } from './coreServices';

/** The app's iCloud container. Paths are relative to its root. */
export interface CloudFiles {
  isAvailable: () => Promise<boolean>;
  /** Includes files that are not downloaded yet. A missing directory has no names. */
  listNames: (directory: string) => Promise<string[]>;
  /** Resolves with null, and starts a download, when the file is not on this device. */
  readText: (path: string) => Promise<string | null>;
  /** Resolves with null, and starts a download, when the file is not on this device. */
  readBytes: (path: string) => Promise<Uint8Array | null>;
  /** Resolves when the file is in the local container. iOS uploads it later and does not say when. */
  writeText: (path: string, text: string) => Promise<void>;
  writeBytes: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Does nothing when the directory is missing. */
  deleteDirectory: (directory: string) => Promise<void>;
}

export interface SyncServices {
  cloudFiles: CloudFiles;
  /** The keychain. A key consists of letters, digits, `.`, `-` and `_`. */
  tokenStore: KeyValueStorage;
  /** Calls `listener` when the network connection changes. Returns a function that unsubscribes. */
  subscribeToConnectivity: (listener: (isConnected: boolean) => void) => () => void;
  /** Calls `callback` once, after `delayMs`. Returns a function that cancels the timer. */
  startTimer: (callback: () => Promise<void> | void, delayMs: number) => () => void;
  fetch: (request: Request) => Promise<Response>;
  /** The sharing server's address, fixed by the build. */
  serverUrl: string;
}
