export interface SharingServices {
  /** Opens the share sheet with a text message and resolves when it closes. */
  shareText: (message: string) => Promise<void>;
}
