import { hash } from 'node:crypto';

/** SHA-256, in hexadecimal. */
export function hashText(text: string): string {
  return hash('sha256', text);
}
