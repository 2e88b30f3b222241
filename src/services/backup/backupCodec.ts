import { generateBackupJson } from '../../domain/backup/backupJson';
import { concatenateBytes } from '../../domain/backup/concatenateBytes';
import type { BackupContent } from '../../models/Backup';

// The interface gets a turn after each chunk of this size.
const CHUNK_BYTE_COUNT = 1024 * 1024;

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export async function encodeContent(content: BackupContent): Promise<Uint8Array<ArrayBuffer>> {
  const encoder = new TextEncoder();
  const fragments: Uint8Array[] = [];
  let byteCountSinceYield = 0;
  for (const json of generateBackupJson(content)) {
    const fragment = encoder.encode(json);
    fragments.push(fragment);
    byteCountSinceYield += fragment.length;
    if (byteCountSinceYield < CHUNK_BYTE_COUNT) continue;
    byteCountSinceYield = 0;
    await yieldToEventLoop();
  }
  return concatenateBytes(fragments);
}

/** Expo implements `TextDecoder` in JavaScript, so one call on a large journal would block for seconds. */
export async function decodeText(bytes: Uint8Array): Promise<string> {
  const decoder = new TextDecoder();
  const fragments: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    if (offset > 0) await yieldToEventLoop();
    const endOffset = offset + CHUNK_BYTE_COUNT;
    fragments.push(decoder.decode(bytes.subarray(offset, endOffset), { stream: endOffset < bytes.length }));
  }
  return fragments.join('');
}
