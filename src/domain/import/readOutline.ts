import type { Node } from 'jsonc-parser';

import type { CalendarDate } from '../../models/dates';
import type { Outline } from '../../models/Outline';
import { LINE_PREFIXES } from '../notes/parseBodyLines';
import { parseReferenceField } from '../references/parseReferenceField';
import { getDistinctNames } from '../text/normalizeText';
import { findOutlineField, type OutlineField, type OutlineIssue } from './outlineFormat';
import { DATE_ADVICE, parseOutlineDate } from './parseOutlineDate';

type FieldNodes = Partial<Record<OutlineField, Node>>;

function isBlank(node: Node): boolean {
  return node.type === 'null' || (node.type === 'string' && String(node.value).trim() === '');
}

function collectFields(note: Node, issues: OutlineIssue[]): FieldNodes {
  const fields: FieldNodes = {};
  for (const property of note.children ?? []) {
    const [key, value] = property.children ?? [];
    const field = key && findOutlineField(String(key.value));
    if (!field || !value || isBlank(value)) continue;
    if (fields[field])
      issues.push({ offset: property.offset, message: 'This appears twice in the note. Keep only one.' });
    else fields[field] = value;
  }
  return fields;
}

function readText(node: Node | undefined, issues: OutlineIssue[]): string {
  if (!node || isBlank(node)) return '';
  if (node.type === 'string') return String(node.value).replace(/\r\n?/g, '\n').trim();
  issues.push({
    offset: node.offset,
    message: 'This should be plain text between double quotes, "like this".',
  });
  return '';
}

function readList(node: Node | undefined, issues: OutlineIssue[]): string[] {
  const items = node?.type === 'array' ? (node.children ?? []) : [node];
  return items.map((item) => readText(item, issues)).filter(Boolean);
}

function readDate(node: Node | undefined, issues: OutlineIssue[]): CalendarDate {
  if (!node) return '';
  const result =
    node.type === 'string'
      ? parseOutlineDate(String(node.value).trim())
      : { message: `The date needs double quotes around it. ${DATE_ADVICE}` };
  if ('date' in result) return result.date;
  issues.push({ offset: node.offset, message: result.message });
  return '';
}

function toSingleLine(text: string): string {
  return text.replace(/\s+/g, ' ');
}

function toBullet(point: string): string {
  return LINE_PREFIXES.bullet + point.replace(/^[-•*] +/, '');
}

/** Appends every defect of `note` to `issues`. The result is meaningful only when it appends none. */
export function readOutline(note: Node, issues: OutlineIssue[]): Outline {
  const fields = collectFields(note, issues);
  if (!fields.title) {
    issues.push({
      offset: note.offset,
      message: 'The title is missing. Add one, such as "title": "The lost sheep".',
    });
  }
  if (!fields.date) {
    issues.push({
      offset: note.offset,
      message: 'The date is missing. Add one, such as "date": "2026-03-04".',
    });
  }
  const passages = readList(fields.passages, issues).map((text) => ({
    text,
    refs: parseReferenceField(text),
  }));
  const unparsedPassages = passages.filter(({ refs }) => refs.length === 0).map(({ text }) => text);
  const bullets = readList(fields.points, issues).map(toBullet);
  return {
    title: toSingleLine(readText(fields.title, issues)),
    date: readDate(fields.date, issues),
    speaker: toSingleLine(readText(fields.speaker, issues)),
    refs: passages.flatMap(({ refs }) => refs),
    themes: getDistinctNames(readList(fields.themes, issues).map(toSingleLine)),
    body: [unparsedPassages.join('\n'), bullets.join('\n')].filter(Boolean).join('\n\n'),
  };
}
