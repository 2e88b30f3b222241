import type { ReferenceMatch } from '../../models/VerseRef';

type ReferenceParser = (text: string) => ReferenceMatch[];

/** Wraps `parseLine` so that a call parses only the lines that the previous call's text did not have. */
export function createIncrementalParser(parseLine: ReferenceParser): ReferenceParser {
  let matchesByLine = new Map<string, ReferenceMatch[]>();

  return (text) => {
    const previousMatchesByLine = matchesByLine;
    matchesByLine = new Map();
    const matches: ReferenceMatch[] = [];
    let lineIndex = 0;
    for (const line of text.split('\n')) {
      const lineMatches = previousMatchesByLine.get(line) ?? parseLine(line);
      matchesByLine.set(line, lineMatches);
      for (const { startIndex, endIndex, refs } of lineMatches) {
        matches.push({ startIndex: lineIndex + startIndex, endIndex: lineIndex + endIndex, refs });
      }
      lineIndex += line.length + 1;
    }
    return matches;
  };
}
