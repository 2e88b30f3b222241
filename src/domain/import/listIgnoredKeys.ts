import { findOutlineField, extractJsonSource } from './outlineFormat';

/** The keys that an import does not read, once each. `text` must be a file that `parseOutlineFile` accepts. */
export function listIgnoredKeys(text: string): string[] {
  const content: object | object[] = JSON.parse(extractJsonSource(text));
  const keys = new Set([content].flat().flatMap((note) => Object.keys(note)));
  return [...keys].filter((key) => !findOutlineField(key));
}
