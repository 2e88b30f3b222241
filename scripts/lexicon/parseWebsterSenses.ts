import type { DictionarySense } from '../../src/models/Dictionary';
import type { VerseRef } from '../../src/models/VerseRef';
import { hasDatedTerm } from './hasDatedTerm';
import { parseReferenceField } from '../../src/domain/references/parseReferenceField';

export interface WebsterSense extends DictionarySense {
  /** The sense's index in its article, and the article's length, which tells the usual homograph from a rare one. */
  index: number;
  articleLength: number;
  /** Cites a verse, or is marked as a term of Scripture or theology. */
  isBiblical: boolean;
  isTheological: boolean;
  /** Obsolete, dialect, slang, or a term of a trade or science. */
  isMarginal: boolean;
}

type SenseContext = Pick<WebsterSense, 'index' | 'articleLength' | 'partOfSpeech'>;

const BIBLICAL_FIELD_PATTERN = /Script|Bib|Theol|Jewish|Heb/;
const GENERAL_FIELD_PATTERN = /Zoöl|Bot|Anat|Min\b|Med|Astron|Chem|Mus|Eccl|Antiq/;
const MARGINAL_LABEL_PATTERN =
  /^[\s."]*\[[^\]]*(Obs|R\.|Prov|Scot|Colloq|Slang|Low|Cant|Local|Vulgar|U\. ?S)/;
const CITATION_PATTERN = /\b(?:([1-3])\.? )?([A-Z][a-z]+)\.?,? ([ivxlc]+)\. ?(\d+)/g;
/** A full stop that ends no abbreviation or initial. */
const SENTENCE_END_PATTERN =
  /(?<!\b(?:[A-Za-z]|esp|Esp|specif|Specif|viz|St|pl|sing|cf|Cf|Fig|fig|Mt|Lat|Gr|Heb|lbs|oz|gen|Gen|Ex|Lev|Matt))\.(?=\s|$)|(?<=\betc)\.(?=\s+[A-Z["]|$)|(?= \[(?:Obs|Archaic|R\.|Poet|Colloq))/;
const ROMAN_DIGITS: Record<string, number> = { i: 1, v: 5, x: 10, l: 50, c: 100 };
const MAX_SENSE_LENGTH = 260;

function parseRomanNumeral(numeral: string): number {
  const values = [...numeral].map((digit) => ROMAN_DIGITS[digit] ?? 0);
  return values.reduce((sum, value, index) => sum + (value < (values[index + 1] ?? 0) ? -value : value), 0);
}

function findCitations(text: string): VerseRef[] {
  return [...text.matchAll(CITATION_PATTERN)].flatMap(([, ordinal = '', book, chapter = '', verse]) =>
    parseReferenceField(`${ordinal} ${book} ${parseRomanNumeral(chapter)}:${verse}`),
  );
}

/** Drops whole clauses from the end until the text fits in `MAX_SENSE_LENGTH`. */
function shortenText(text: string): string {
  const clauseEndIndex = text.lastIndexOf('; ', MAX_SENSE_LENGTH);
  return text.length > MAX_SENSE_LENGTH && clauseEndIndex > 30 ? text.slice(0, clauseEndIndex) : text;
}

function cleanDefinition(sentence: string): string {
  const text = sentence
    .replace(/\s*\[[^\]]*\]?/g, '')
    .replace(/\s*\([^()]*\b(?:[A-Z][a-z]+ [a-z]+|[A-Z]\. [a-z]+|[Ss]ee )[^()]*\)/g, '')
    .replace(/\s*\([^)]*$/, '')
    .replace(/[;,:] (?:-- )?as(?:, .*|[:; -]*$)/, '')
    .replace(/[;,]? ?-- ?/g, '; ')
    .replace(/\b([Ee])sp[.:],?/g, '$1specially')
    .replace(/\b([Ss])pecif\.[,:]?/g, '$1pecifically')
    .replace(/\bfig\. [A-Z].*/, 'figuratively')
    .replace(/\b([Ff])ig\.[,:]*/g, '$1iguratively,')
    .replace(/^(?:Hence|Also|Specifically|Especially|Literally|Popularly|In general)[,:]? /, '')
    .replace(/(\w)- (?=\w)/g, '$1-')
    .replace(/\.?;+/g, ';')
    .replace(/\( /g, '(')
    .replace(/\b(Ant|Syn): /g, '')
    .replace(/"([^"]*)"?/g, '“$1”')
    .replace(/'/g, '’');
  const shortText = shortenText(text).replace(/^[\s;,:]+|[\s;,:.]+$/g, '');
  return `${shortText.charAt(0).toUpperCase()}${shortText.slice(1)}.`;
}

/** `source` is a numbered sense with its quotations, which follow the definition's first sentence. */
function parseSense(source: string, context: SenseContext): WebsterSense[] {
  const flatText = source.replace(/Etym: \[[^\]]*\]|Defn:|Note:/g, ' ').replace(/\s+/g, ' ');
  const [, field = '', text = ''] =
    /^[ .]*(?:\d+\. )?(?:pl\. )?(?:\(([A-Z][^)]*)\)\.? )?(?:pl\. )?(?:[A-Za-z ,;]{0,60}:(?: --)? (?=\(a\)))?(?:\(a\) )?(?:\([A-Z][^)]*\) )?(.*)/.exec(
      flatText,
    ) ?? [];
  const sentence = text.split(SENTENCE_END_PATTERN)[0]?.split(/ \([ab]\)/)[0] ?? '';
  const remainder = text.slice(sentence.length);
  const definition = cleanDefinition(sentence);
  if (
    !/^[A-Z][a-z ]/.test(definition) ||
    /^(See|Same as|The same as|Sing\.|Or|Of [A-Z]\w+\.$)( |$)/.test(definition)
  )
    return [];
  if (hasDatedTerm(definition)) return [];

  // " -- " opens the run-in phrases that follow an article's last sense.
  const refs = findCitations(remainder.split(/\. -- /)[0] ?? '');
  const isSpecialist = field !== '' && !(context.index === 0 && GENERAL_FIELD_PATTERN.test(field));
  return [
    {
      ...context,
      isTheological: BIBLICAL_FIELD_PATTERN.test(field),
      text: definition,
      refs,
      isBiblical:
        refs.length > 0 ||
        BIBLICAL_FIELD_PATTERN.test(field) ||
        /\bScripture|\bBible|Testament/.test(definition),
      isMarginal: isSpecialist || MARGINAL_LABEL_PATTERN.test(remainder),
    },
  ];
}

/** An article's senses, without etymology, quotations, examples or synonym notes. */
export function parseWebsterSenses(
  header: string,
  paragraphs: string[],
  partOfSpeech: string,
): WebsterSense[] {
  const body = paragraphs.join('\n\n').split(/^Syn\./m)[0] ?? '';
  const articleLength = body.length;
  if (/^1\. /m.test(body.slice(0, 600))) {
    const sources = body.slice(body.search(/^1\. /m)).split(/\n\n(?=\d+\. )/);
    return sources.flatMap((source, index) => parseSense(source, { index, articleLength, partOfSpeech }));
  }
  // An unnumbered sense has its field label, and any lettered senses, at the end of the header.
  const headerTail = /(\([A-Z][^)]*\))?\s*(\n\(a\).*)?$/s.exec(header)?.[0] ?? '';
  return parseSense(`${headerTail} ${body}`, { index: 0, articleLength, partOfSpeech });
}
