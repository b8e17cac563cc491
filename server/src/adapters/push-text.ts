import type { PushMessage } from '@plant-safety/domain/push/push-schema';

// APNs and FCM reject a payload above 4,096 bytes. These limits leave room for the other fields.
const MAX_TITLE_BYTE_COUNT = 512;
const MAX_BODY_BYTE_COUNT = 2560;
const ELLIPSIS = '…';

function getJsonByteCount(text: string): number {
  return Buffer.byteLength(JSON.stringify(text));
}

function truncateText(text: string, maxByteCount: number): string {
  if (getJsonByteCount(text) <= maxByteCount) return text;
  let prefix = '';
  for (const codePoint of text) {
    if (getJsonByteCount(prefix + codePoint + ELLIPSIS) > maxByteCount) break;
    prefix += codePoint;
  }
  return prefix + ELLIPSIS;
}

export function getPushText({ title, body }: PushMessage): { title: string; body: string } {
  return { title: truncateText(title, MAX_TITLE_BYTE_COUNT), body: truncateText(body, MAX_BODY_BYTE_COUNT) };
}
