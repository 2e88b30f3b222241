import { buildNoteContent } from '../../../test/factories/buildNoteContent';
import { buildStroke } from '../../../test/factories/buildStroke';
import { formatNoteText } from './formatNoteText';
import { renderNoteDocument, renderSeriesDocument, type PrintableNote } from './renderNotes';

const MARKUP = '</title><img src="x">';

function buildPrintableNote(overrides: Partial<PrintableNote>): PrintableNote {
  const timestamp = '2027-01-10T12:00:00.000Z';
  return {
    ...buildNoteContent(),
    id: 'note',
    passages: [],
    seriesId: null,
    createdAt: timestamp,
    updatedAt: timestamp,
    strokes: [],
    ...overrides,
  };
}

test('keeps markup in every field as text', () => {
  const fields = { title: MARKUP, speaker: MARKUP, church: MARKUP, themes: [MARKUP], lessonText: MARKUP };
  const note = buildPrintableNote({ ...fields, body: `${MARKUP}\n- ${MARKUP}\n> ${MARKUP}` });
  const document = renderSeriesDocument(MARKUP, [note]);
  expect(document).not.toContain('<img');
  expect(document).toContain('<h1>&lt;/title&gt;&lt;img src=&quot;x&quot;&gt;</h1>');
});

test('renders bullets and quotations without their prefixes', () => {
  const document = renderNoteDocument(buildPrintableNote({ body: '- Ask\n> Seek' }));
  expect(document).toContain('<p class="line bullet">Ask</p><blockquote>Seek</blockquote>');
});

test('renders each page that has handwriting and no blank one', () => {
  const document = renderNoteDocument(
    buildPrintableNote({ strokes: [buildStroke(1), buildStroke(2, { pageIndex: 3 })] }),
  );
  expect(document.match(/<svg/g)).toHaveLength(2);
});

test('formats a note as text with its details and lesson', () => {
  const passages = [{ book: 43, chapter: 4, verseStart: 10 }];
  const note = buildPrintableNote({
    title: 'Living water',
    speaker: 'Ana Ruiz',
    passages,
    themes: ['Grace'],
    body: '- He asks first',
    lessonText: 'Ask.',
  });
  expect(formatNoteText(note)).toBe(
    'Living water\nAna Ruiz · Jan 10, 2027\nJohn 4:10\nThemes: Grace\n\n- He asks first\n\nWhat I’m taking away\nAsk.',
  );
});
