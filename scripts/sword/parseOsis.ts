import type { VerseHeading, VerseSpan, VerseStyle } from '../../src/models/BibleVerse';

export interface TaggedWord {
  /** Without zero padding: `H430`. */
  strongIds: string[];
  startIndex: number;
  endIndex: number;
}

export interface ParsedOsis {
  text: string;
  spans: VerseSpan[];
  headings: VerseHeading[];
  taggedWords: TaggedWord[];
  startsParagraph: boolean;
  /** A paragraph opens after the last character, so it belongs to the next verse. */
  opensNextParagraph: boolean;
}

const ELEMENT_STYLES: Record<string, VerseStyle> = {
  transChange: 'added',
  divineName: 'divineName',
  q: 'wordsOfJesus',
};
const BLOCK_ELEMENTS = new Set(['div', 'l', 'lg', 'lb', 'list', 'item']);
const TOKEN_PATTERN = /<(note|title|speaker)\b[^>]*>(.*?)<\/\1>|<(\/?)(\w+)([^>]*)>|[^<]+/gs;
const PARAGRAPH_START_PATTERN = /^<(?:div sID="\w+" type="x-p"|lg sID|lb )/;

function parseStrongIds(attributes: string): string[] {
  return [...attributes.matchAll(/strong:([GH])0*(\d+)/g)].map(([, prefix, digits]) => `${prefix}${digits}`);
}

/** Converts one verse's OSIS to plain text and ranges. Drops notes, and whatever follows the chapter's end. */
export function parseOsis(osis: string): ParsedOsis {
  const parsed: ParsedOsis = {
    text: '',
    spans: [],
    headings: [],
    taggedWords: [],
    startsParagraph: false,
    opensNextParagraph: false,
  };
  const openElements: { name: string; attributes: string; startIndex: number }[] = [];
  let followsNote = false;

  function markParagraph(): void {
    if (parsed.text === '') parsed.startsParagraph = true;
    else parsed.opensNextParagraph = true;
  }

  function trimTrailingSpace(): void {
    parsed.text = parsed.text.trimEnd();
    for (const element of openElements) element.startIndex = Math.min(element.startIndex, parsed.text.length);
  }

  function appendText(source: string): void {
    if (source.includes('¶')) markParagraph();
    let text = source.replace(/[\s¶]+/g, ' ').replace(/ (?=[?”’])/g, '');
    // The WEB source drops the space after a note or after words of Jesus, and adds one before closing marks.
    const needsSpace = followsNote ? /[^“‘([—]$/.test(parsed.text) : parsed.text.endsWith('”');
    if (needsSpace && /^[\p{L}\d“‘([]/u.test(text)) text = ` ${text}`;
    if (/^[?”’]/.test(text)) trimTrailingSpace();
    if (parsed.text === '' || parsed.text.endsWith(' ')) text = text.trimStart();
    if (text.trim() !== '') parsed.opensNextParagraph = false;
    parsed.text += text;
    followsNote = false;
  }

  function closeElement(name: string): void {
    const element = openElements.pop();
    if (element?.name !== name) throw new Error(`Unmatched </${name}> in OSIS: ${osis}`);
    const startIndex = element.startIndex + (parsed.text[element.startIndex] === ' ' ? 1 : 0);
    const endIndex = parsed.text.trimEnd().length;
    if (startIndex >= endIndex) return;
    const style = ELEMENT_STYLES[name];
    if (style) parsed.spans.push({ style, startIndex, endIndex });
    if (name === 'w') {
      parsed.taggedWords.push({ strongIds: parseStrongIds(element.attributes), startIndex, endIndex });
    }
  }

  const [verseOsis = ''] = osis.split('<chapter eID');
  for (const match of verseOsis.matchAll(TOKEN_PATTERN)) {
    const [token, containerName, content = '', closingSlash, name, attributes = ''] = match;
    if (containerName === 'note') {
      followsNote = true;
    } else if (containerName) {
      appendText(' ');
      const kind = containerName === 'speaker' ? 'speaker' : 'title';
      parsed.headings.push({ kind, index: parsed.text.length, text: parseOsis(content).text });
    } else if (name === undefined) {
      appendText(token);
    } else if (BLOCK_ELEMENTS.has(name)) {
      appendText(' ');
      if (PARAGRAPH_START_PATTERN.test(token)) markParagraph();
    } else if (closingSlash) {
      closeElement(name);
    } else if (!attributes.endsWith('/')) {
      openElements.push({ name, attributes, startIndex: parsed.text.length });
    }
  }
  if (openElements.length > 0) throw new Error(`Unclosed <${openElements[0]?.name}> in OSIS: ${osis}`);
  return { ...parsed, text: parsed.text.trimEnd() };
}
