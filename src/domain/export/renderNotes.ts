import { THEME_COLORS } from '../../constants/colors';
import { THEME_INK_COLORS } from '../../constants/inkColors';
import { LESSON_LABEL } from '../../constants/labels';
import type { Stroke } from '../../models/Handwriting';
import type { Note } from '../../models/Note';
import {
  groupStrokesByPage,
  PAGE_HEIGHT,
  PAGE_VIEW_BOX,
  PAGE_WIDTH,
  RULES_PATH_DATA,
} from '../handwriting/pageGeometry';
import { createOutlinePath } from '../handwriting/strokeOutline';
import { getNoteTitle } from '../notes/getNoteTitle';
import { parseBodyLines, type BodyLine } from '../notes/parseBodyLines';
import { formatReferences } from '../references/formatReferences';
import { formatCount, joinCaption } from '../text/formatText';
import { describeNote } from './describeNote';
import { html, type Html } from './html';
import { renderPrintDocument } from './renderPrintDocument';

export interface PrintableNote extends Note {
  strokes: readonly Stroke[];
}

function renderBodyLine({ kind, text }: BodyLine): Html {
  if (kind === 'quotation') return html`<blockquote>${text}</blockquote>`;
  return html`<p class="line ${kind}">${text || '\u00a0'}</p>`;
}

function renderStroke(stroke: Stroke): Html {
  return html`<path d="${createOutlinePath(stroke)}" fill="${THEME_INK_COLORS.light[stroke.color]}" />`;
}

function renderPage(strokes: readonly Stroke[]): Html {
  return html`
    <svg class="handwriting" width="${PAGE_WIDTH}" height="${PAGE_HEIGHT}" viewBox="${PAGE_VIEW_BOX}">
      <path d="${RULES_PATH_DATA}" stroke="${THEME_COLORS.light.border}" stroke-width="2" />
      ${strokes.map(renderStroke)}
    </svg>
  `;
}

function renderLesson(lessonText: string): Html {
  return html`
    <div class="callout">
      <p class="label">${LESSON_LABEL}</p>
      <p class="multiline"><em>${lessonText}</em></p>
    </div>
  `;
}

function renderNote(note: PrintableNote): Html {
  const badges = [formatReferences(note.passages), ...note.themes].filter(Boolean);
  const pages = groupStrokesByPage(note.strokes).filter((strokes) => strokes.length > 0);
  const body = note.body.trim();
  const lesson = note.lessonText.trim();
  return html`
    <header>
      <h1>${getNoteTitle(note)}</h1>
      <p class="caption">${describeNote(note)}</p>
      ${badges.map((badge) => html`<span class="badge">${badge}</span> `)}
    </header>
    ${body && parseBodyLines(body).map(renderBodyLine)} ${pages.map(renderPage)}
    ${lesson && renderLesson(lesson)}
  `;
}

function renderContentsEntry(note: Note): Html {
  return html`
    <li>
      <h3>${getNoteTitle(note)}</h3>
      <p class="caption">${joinCaption(describeNote(note), formatReferences(note.passages))}</p>
    </li>
  `;
}

export function renderNoteDocument(note: PrintableNote): string {
  return renderPrintDocument(getNoteTitle(note), renderNote(note));
}

/** A contents page, then each note from a new page. */
export function renderSeriesDocument(title: string, notes: readonly PrintableNote[]): string {
  return renderPrintDocument(
    title,
    html`
      <header>
        <p class="label">Series</p>
        <h1>${title}</h1>
        <p class="caption">${formatCount(notes.length, 'message')}</p>
      </header>
      <ol>
        ${notes.map(renderContentsEntry)}
      </ol>
      ${notes.map((note) => html`<section class="new-page">${renderNote(note)}</section>`)}
    `,
  );
}
