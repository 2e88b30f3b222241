export const LINE_PREFIXES = { bullet: '- ', quotation: '> ' } as const;

export interface BodyLine {
  kind: 'paragraph' | keyof typeof LINE_PREFIXES;
  /** The line without its prefix. */
  text: string;
  /** The index of `text` in the body. */
  startIndex: number;
}

/** Splits a plain-text body into its lines, blank ones included. */
export function parseBodyLines(body: string): BodyLine[] {
  let lineIndex = 0;
  return body.split('\n').map((line) => {
    const kind = (['bullet', 'quotation'] as const).find((name) => line.startsWith(LINE_PREFIXES[name]));
    const prefixLength = kind ? LINE_PREFIXES[kind].length : 0;
    const startIndex = lineIndex + prefixLength;
    lineIndex += line.length + 1;
    return { kind: kind ?? 'paragraph', text: line.slice(prefixLength), startIndex };
  });
}
