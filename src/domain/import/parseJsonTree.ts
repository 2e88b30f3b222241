import { parseTree, printParseErrorCode, type Node, type ParseError } from 'jsonc-parser';

import { quoteExcerpt, type OutlineIssue } from './outlineFormat';

export interface JsonTree {
  root: Node | undefined;
  issues: OutlineIssue[];
  /** False when a syntax error may have cost `root` a value, so that its fields cannot be validated. */
  isReliable: boolean;
}

type ErrorName = ReturnType<typeof printParseErrorCode>;

/** `token`: visible in one token. `structure`: may be a consequence of an earlier error. `harmless`: loses no value. */
type Severity = 'token' | 'structure' | 'harmless';

const TOKEN_MESSAGES: Partial<Record<ErrorName, string>> = {
  UnexpectedEndOfString:
    'A closing double quote (") is missing. Text has to end on the line where it starts.',
  InvalidEscapeCharacter: 'A backslash (\\) in text has to be doubled (\\\\).',
  InvalidUnicode: 'A backslash (\\) in text has to be doubled (\\\\).',
  InvalidCharacter: 'This text holds a tab or a hidden character. Replace it with a space.',
  InvalidNumberFormat: 'This number is incomplete. If it is text, put double quotes around it.',
  UnexpectedEndOfNumber: 'This number is incomplete. If it is text, put double quotes around it.',
};

const STRUCTURE_MESSAGES: Partial<Record<ErrorName, string>> = {
  PropertyNameExpected: 'A name in double quotes, such as "title", should come here.',
  ValueExpected: 'Something is missing here. Add the text in double quotes, or remove the extra punctuation.',
  ColonExpected: 'A colon (:) is missing after the name.',
  CloseBraceExpected: 'A closing curly bracket (}) is missing.',
  CloseBracketExpected: 'A closing square bracket (]) is missing.',
  EndOfFileExpected:
    'There is more here after the end. To import several notes, put them between [ and ], with commas between them.',
};

function findPreviousSymbol(text: string, offset: number): number {
  let index = offset - 1;
  while (index > 0 && /\s/.test(text.charAt(index))) index--;
  return Math.max(index, 0);
}

function describeInvalidSymbol(symbol: string): string {
  if (/^[“”„‘’']/.test(symbol))
    return 'Use straight double quotes (") here, in place of curly or single ones.';
  if (symbol.trim() === '') return 'There is a special space here. Delete it and type an ordinary space.';
  return `${quoteExcerpt(symbol)} is outside double quotes. Put text between double quotes, and write \\" for a quote within it.`;
}

function describeError(
  text: string,
  { error, offset, length }: ParseError,
): OutlineIssue & { severity: Severity } {
  const name = printParseErrorCode(error);
  const tokenMessage =
    name === 'InvalidSymbol'
      ? describeInvalidSymbol(text.slice(offset, offset + length))
      : TOKEN_MESSAGES[name];
  if (tokenMessage) return { offset, message: tokenMessage, severity: 'token' };
  if (name === 'InvalidCommentToken') {
    return { offset, message: 'Comments can’t be imported. Remove this one.', severity: 'harmless' };
  }
  const previousOffset = findPreviousSymbol(text, offset);
  const symbol = text.charAt(offset);
  if (text[previousOffset] === ',' && /[\]}]/.test(symbol)) {
    return { offset: previousOffset, message: 'Remove the comma after the last item.', severity: 'harmless' };
  }
  if (name === 'CommaExpected' && /["{]/.test(symbol)) {
    return {
      offset: previousOffset,
      message: 'A comma is missing before the next item.',
      severity: 'harmless',
    };
  }
  const message = STRUCTURE_MESSAGES[name] ?? 'Check the commas, double quotes and brackets here.';
  return { offset: symbol ? offset : previousOffset, message, severity: 'structure' };
}

function parseStrictly(text: string, errors: ParseError[]): Node | undefined {
  try {
    return parseTree(text, errors, { disallowComments: true });
  } catch (error) {
    // The parser is recursive, so extreme nesting overflows the call stack.
    if (!(error instanceof Error) || error.name !== 'RangeError') throw error;
    return undefined;
  }
}

/** Parses strict JSON, and reports each syntax error without those that merely follow from it. */
export function parseJsonTree(text: string): JsonTree {
  const errors: ParseError[] = [];
  const root = parseStrictly(text, errors);
  const issues: OutlineIssue[] = [];
  let isReliable = true;
  let reportedLineEnd = -1;
  for (const error of errors) {
    const { severity, ...issue } = describeError(text, error);
    if (issue.offset > reportedLineEnd && (isReliable || severity === 'token')) {
      issues.push(issue);
      const lineEnd = text.indexOf('\n', issue.offset);
      const cascadeEnd = lineEnd < 0 ? text.length : lineEnd;
      reportedLineEnd = severity === 'harmless' ? issue.offset : cascadeEnd;
    }
    isReliable &&= severity === 'harmless';
  }
  return { root, issues, isReliable };
}
