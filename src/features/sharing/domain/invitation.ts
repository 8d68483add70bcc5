export interface Invitation {
  serverHomeId: string;
  token: string;
}

/** A UUID, and 32 bytes as Base64url. */
const LINK_PATTERN = /stomme:\/\/join\/([\da-f-]{36})\/([\w-]{43})/i;

/** Plain-text mail wraps a long link, and a reply prefixes its lines with `>`. */
const LINE_BREAK_PATTERN = /[\r\n][>\s]*/g;

export function formatInvitationLink({ serverHomeId, token }: Invitation): string {
  return `stomme://join/${serverHomeId}/${token}`;
}

/** Finds the first complete link in `text`, which can be a whole message. */
export function parseInvitation(text: string): Invitation | null {
  const [, serverHomeId, token] = LINK_PATTERN.exec(text.replace(LINE_BREAK_PATTERN, '')) ?? [];
  return serverHomeId && token ? { serverHomeId: serverHomeId.toLowerCase(), token } : null;
}
