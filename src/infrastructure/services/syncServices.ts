export interface SyncServices {
  /** The sharing server's address, fixed by the build. */
  serverUrl: string;
}
