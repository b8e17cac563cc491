import { serverUrlSchema } from './plant-schema';

export interface Invite {
  serverUrl: string;
  inviteCode: string;
}

const INVITE_LINK_PREFIX = 'plantsafety://join?';

/** The text of an invite QR code. */
export function formatInviteLink({ serverUrl, inviteCode }: Invite): string {
  return INVITE_LINK_PREFIX + new URLSearchParams({ server: serverUrl, code: inviteCode }).toString();
}

export function parseInviteLink(text: string): Invite | null {
  if (!text.startsWith(INVITE_LINK_PREFIX)) return null;
  const parameters = new URLSearchParams(text.slice(INVITE_LINK_PREFIX.length));
  const serverUrl = serverUrlSchema.safeParse(parameters.get('server')).data;
  const inviteCode = parameters.get('code');
  return serverUrl && inviteCode ? { serverUrl, inviteCode } : null;
}
