import type { DictionaryEntry } from '../../models/Dictionary';
import { selectGloss, selectHeadword } from './selectGloss';

const CITED_REF = { book: 53, chapter: 2, verseStart: 7 };
const ENTRY: DictionaryEntry = {
  headword: 'let',
  kind: 'word',
  summary: 'A hindrance.',
  senses: [
    { partOfSpeech: 'noun', text: 'A hindrance.', refs: [] },
    { partOfSpeech: 'verb', text: 'To allow.', refs: [] },
    { partOfSpeech: 'verb', text: 'To hinder.', refs: [CITED_REF] },
  ],
  outline: [],
  relatedHeadwords: [],
  strongIds: [],
};

describe('selectGloss', () => {
  it('prefers the sense that cites the verse', () => {
    expect(selectGloss(ENTRY, { word: 'let', wordClass: 'verb', verseRef: CITED_REF })).toBe('To hinder.');
  });

  it('otherwise takes the first sense with the part of speech of the original word', () => {
    expect(
      selectGloss(ENTRY, { word: 'let', wordClass: 'verb', verseRef: { ...CITED_REF, verseStart: 8 } }),
    ).toBe('To allow.');
  });

  it('takes a verb sense for an English verb form, whatever the original word', () => {
    expect(selectGloss(ENTRY, { word: 'letteth', wordClass: 'other' })).toBe('To allow.');
  });

  it('keeps the sense of an adjective that translates a verb', () => {
    const senses = [{ partOfSpeech: 'adjective', text: 'Lasting.', refs: [] }, ...ENTRY.senses];

    expect(selectGloss({ ...ENTRY, senses }, { word: 'let', wordClass: 'verb' })).toBe('Lasting.');
  });
});

describe('selectHeadword', () => {
  it('chooses between a name and a word by the original word', () => {
    const matches = [ENTRY, { headword: 'Let', kind: 'name' as const, summary: '' }];

    expect([selectHeadword(matches, 'name'), selectHeadword(matches, 'other')]).toEqual(['Let', 'let']);
  });
});
