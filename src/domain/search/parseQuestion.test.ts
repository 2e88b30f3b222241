import fc from 'fast-check';

import { THEME_WORDS } from '../../data/themeWords';
import type { Question } from '../../models/JournalSearch';
import { toSpeakerKey } from '../notes/toSpeakerKey';
import { isQuestion } from './isQuestion';
import { parseQuestion } from './parseQuestion';
import { parseSearchQuery } from './parseSearchQuery';
import { findThemeNames } from './themeMap';

const SPEAKERS = ['Pastor Okafor', 'Ada Okafor', 'Grace Nakamura', 'Pastor John', 'Rev. Lindqvist'].map(
  (name) => ({
    name,
    key: toSpeakerKey(name),
  }),
);

function parseText(text: string): Question {
  return parseQuestion(text, { currentDate: '2027-01-11', speakers: SPEAKERS });
}

function listKeywords(text: string): string[] {
  return parseText(text).keywords.map((keyword) => keyword.text);
}

test('reads a keyword, its theme and a date range', () => {
  expect(parseText('What did I learn about worry last year?')).toEqual({
    keywords: [{ text: 'worry', themeNames: ['Worry'] }],
    filters: { dates: { startDate: '2026-01-01', endDate: '2026-12-31' } },
  });
});

test('reads a reference and leaves no keyword', () => {
  expect(parseText('notes on Romans 8')).toEqual({
    keywords: [],
    filters: { passage: [{ book: 45, chapter: 8, verseStart: 1, verseEnd: 39 }] },
  });
});

test.each([
  ['what has Pastor Okafor said about grace', ['Pastor Okafor']],
  ['what has okafor said', ['Pastor Okafor', 'Ada Okafor']],
  ['Ada Okafor on hope', ['Ada Okafor']],
  ['Lindqvist’s sermons', ['Rev. Lindqvist']],
  ['what did Grace say about friends', ['Grace Nakamura']],
  ['what did pastor john teach', ['Pastor John']],
  ['what did I learn about grace', undefined],
  ['notes on John 3:16', undefined],
  ['notes about John the Baptist', undefined],
  ['what did I pray for Pastor Okafor', undefined],
])('reads the speakers of %j as %j', (text, expectedNames) => {
  expect(parseText(text).filters.speakers?.map(({ name }) => name)).toEqual(expectedNames);
});

test.each([
  ['what do I have about romans', 45],
  ['sermons from the book of Job', 18],
  ['notes in 1 John', 62],
  ['what did I learn in Daniel', 27],
  ['what did I learn about Job', 18],
  ['a job for Daniel', undefined],
  ['sermon on jonah and the whale', undefined],
  ['prayers on job hunting', undefined],
])('reads the book of %j as %j', (text, expectedBook) => {
  expect(parseText(text).filters.book).toBe(expectedBook);
});

test.each([
  ['which prayers were answered in March', 'answer', []],
  ['what did I pray about last week', 'prayer', []],
  ['which prayers have not been answered', 'unanswered', []],
  ['prayers that are still unanswered', 'unanswered', []],
  ['What have I learned?', 'lesson', []],
  ['prayers about money', 'prayer', ['money']],
  ['my reflections about hope', 'reflection', ['hope']],
  ['sermons about prayer', 'note', ['prayer']],
  ['what did I learn about prayer', undefined, ['prayer']],
])('reads %j as kind %j with keywords %j', (text, expectedKind, expectedKeywords) => {
  expect([parseText(text).filters.kind, listKeywords(text)]).toEqual([expectedKind, expectedKeywords]);
});

test('widens a holiday to the services around it', () => {
  expect(parseText('what did I hear at Easter').filters.dates).toEqual({
    startDate: '2026-04-03',
    endDate: '2026-04-06',
  });
});

test('reads a holiday after "about" as the subject', () => {
  expect(parseText('what did I learn about Christmas')).toEqual({
    keywords: [{ text: 'christmas', themeNames: ['Christmas'] }],
    filters: {},
  });
});

test('keeps a phrase of the theme map as one keyword', () => {
  expect(listKeywords('who is the Holy Spirit')).toEqual(['holy spirit']);
});

test('drops "God" only beside another keyword', () => {
  expect([listKeywords('does God heal'), listKeywords('who is God')]).toEqual([['heal'], ['god']]);
});

test('the theme map has at least 80 themes', () => {
  expect(Object.keys(THEME_WORDS).length).toBeGreaterThanOrEqual(80);
});

test.each(['worried', 'worries', 'worrying', 'anxiety'])('%s leads to the theme Worry', (word) => {
  expect(findThemeNames(word)).toContain('Worry');
});

test.each([
  ['what did I pray about', true],
  ['whats okafor said about waiting', true],
  ['something about being thankful', true],
  ['grace?', true],
  ['notes on Romans 8', true],
  ['worry last year', true],
  ['grace', false],
  ['be still and know', false],
  ['whatsoever things are true', false],
])('isQuestion(%j) is %j', (text, expected) => {
  expect(isQuestion(text)).toBe(expected);
});

test.each([
  ['Mum’s rec', { phrases: ['mum'], prefix: 'rec' }],
  ['grace ', { phrases: ['grace'], prefix: null }],
  ['“change of owner” grace', { phrases: ['change of owner'], prefix: 'grace' }],
  ['* ( -', { phrases: [], prefix: null }],
])('parses the search query %j', (input, expectedQuery) => {
  expect(parseSearchQuery(input)).toEqual(expectedQuery);
});

test('no search term of arbitrary input holds full-text query syntax', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 400 }), (text) => {
      const { phrases, prefix } = parseSearchQuery(text);
      expect([...phrases, prefix].join(' ')).toMatch(/^[\p{L}\p{N}\p{M}' ]*$/u);
    }),
  );
});

test('reads only the start of a very long query', () => {
  const text = `${'hope '.repeat(100_000)}zebra`;
  expect([listKeywords(text), parseSearchQuery(text).phrases]).toEqual([['hope'], ['hope']]);
});

test('no keyword of arbitrary input holds full-text query syntax', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 400 }), (text) => {
      expect(listKeywords(text).join(' ')).toMatch(/^[\p{L}\p{N}\p{M}' ]*$/u);
    }),
  );
});
