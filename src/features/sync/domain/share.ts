/** This user's access to a home on the server. */
export interface Share {
  serverHomeId: string;
  /** The user's own id in the member list. */
  shareId: string;
  role: 'inviter' | 'member';
}

export interface ShareVersion {
  share: Share | null;
  updatedAt: number;
}

/** Last writer wins, by `(updatedAt, shareId)`. */
export function isNewerShare(version: ShareVersion, previous: ShareVersion | null): boolean {
  if (previous === null) return true;
  if (version.updatedAt !== previous.updatedAt) return version.updatedAt > previous.updatedAt;
  return (version.share?.shareId ?? '') > (previous.share?.shareId ?? '');
}
