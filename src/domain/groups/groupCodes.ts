import { codeSchema } from '../../../contract/fields';

const JOIN_LINK_PREFIX = 'sheaf://join/';
const JOIN_LINK_PATTERN = /sheaf:\/\/join\/([a-z0-9-]+)/i;
const SEPARATOR_PATTERN = /[\s\-\u2010-\u2015]/g;

/** Takes a code in any letter case with spaces or dashes, or any text that holds a join link. */
export function parseGroupCode(input: string): string | null {
  const codeText = JOIN_LINK_PATTERN.exec(input)?.[1] ?? input;
  return codeSchema.safeParse(codeText.replace(SEPARATOR_PATTERN, '')).data ?? null;
}

export function formatInvitation(title: string, code: string): string {
  return `Read with us in “${title}” on Sheaf. Open Plans, choose Join a group and enter ${code}.\n${JOIN_LINK_PREFIX}${code}`;
}
