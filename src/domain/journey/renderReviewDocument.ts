import type { Passage } from '../../models/BibleVerse';
import type { ReviewPage, YearReview } from '../../models/YearReview';
import { formatDate } from '../dates/formatDates';
import { html, type Html } from '../export/html';
import { renderPrintDocument } from '../export/renderPrintDocument';
import { formatAnsweredDate } from '../prayers/prayerCaptions';
import { joinCaption } from '../text/formatText';
import { BOOK_SHADE_LABELS, shadeBooks } from './bookVisits';
import { formatLessonSource } from './formatLessonSource';
import { listMonthDates } from './listMonthDates';
import { listReviewPages } from './listReviewPages';

// prettier-ignore
const REVIEW_STYLES = html`
  <style>
    section { margin-bottom: 30pt; break-inside: avoid; }
    section h2 { margin: 0; font: 600 20pt/1.3 Georgia, 'Noto Serif', serif; }
    .cover { padding: 120pt 24pt; border-radius: 16pt; background: #008080; color: #fff; text-align: center; }
    .cover .label, .cover h2 { color: #f6d58e; }
    .cover h2 { font-size: 60pt; }
    .cover .caption { color: #fff; font-size: 12pt; }
    .closing { padding-top: 18pt; border-top: 1pt solid #e4e7e9; text-align: center; }
    .grid { display: flex; flex-wrap: wrap; margin-bottom: 6pt; font: 8pt/1.4 -apple-system, Roboto, sans-serif; }
    .book { width: 8.5%; margin: 0.29%; padding: 6pt 0; border: 0.5pt solid #e4e7e9; border-radius: 4pt; color: #5f666b; text-align: center; white-space: nowrap; }
    .legend { width: auto; padding: 2pt 8pt; }
    .some { border-color: #e3f1f1; background: #e3f1f1; color: #007373; }
    .often { border-color: #007373; background: #007373; color: #fff; }
    .most { border-color: #8a5a00; background: #8a5a00; color: #fff; }
    .months { display: flex; align-items: flex-end; margin: 8pt 0 12pt; }
    .months .caption { flex: 1; margin: 0 3pt; font-size: 8pt; text-align: center; }
    .bar { min-height: 1pt; border-radius: 3pt; background: #007373; }
    .days { align-items: center; margin: 0; color: #5f666b; }
    .days span { width: 7%; }
    .day { width: 9pt; height: 9pt; margin: 2pt 2pt; border-radius: 50%; background: #f0f2f3; }
    .day.prayed { background: #8a5a00; }
    .lessons blockquote { margin: 14pt 0; color: #1c1e21; break-inside: avoid; }
    .lessons .multiline { margin: 0; font-style: italic; }
    .theme { display: inline-block; margin: 3pt 4pt 3pt 0; font-size: 11pt; }
  </style>
`;

const MAX_BAR_HEIGHT_PT = 54;

function renderSermons({ year, monthlyNoteCounts, speakers }: YearReview): Html {
  const maxCount = Math.max(...monthlyNoteCounts);
  const bars = listMonthDates(year).map(({ name }, index) => {
    const count = monthlyNoteCounts[index] ?? 0;
    const height = Math.round((count / maxCount) * MAX_BAR_HEIGHT_PT);
    return html`<div class="caption">
      ${count > 0 && count}
      <div class="bar" style="height: ${height}pt"></div>
      ${name}
    </div>`;
  });
  return html`<div class="months">${bars}</div>
    <p>${joinCaption(...speakers.map(({ label, count }) => `${label} (${count})`))}</p>`;
}

function renderBooks(review: YearReview): Html {
  const tiles = shadeBooks(review.books).map(
    ({ book, shade }) => html`<div class="book ${shade}">${book.shortName}</div>`,
  );
  const legend = Object.entries(BOOK_SHADE_LABELS).map(
    ([shade, label]) => html`<div class="book legend ${shade}">${label}</div>`,
  );
  return html`<div class="grid">${tiles}</div>
    <div class="grid">${legend}</div>`;
}

function renderPrayedDays({ year, prayedDates }: YearReview): Html[] {
  const prayedDateSet = new Set(prayedDates);
  const renderDay = (date: string): Html =>
    html`<div class="day ${prayedDateSet.has(date) && 'prayed'}"></div>`;
  return listMonthDates(year).map(
    ({ name, dates }) => html`<div class="grid days"><span>${name}</span>${dates.map(renderDay)}</div>`,
  );
}

function renderPageContent(page: ReviewPage, review: YearReview, closingVerse: Passage): Html | Html[] {
  switch (page.kind) {
    case 'cover':
      return [];
    case 'sermons':
      return renderSermons(review);
    case 'books':
      return renderBooks(review);
    case 'themes':
      return review.themes.map(({ label }) => html`<span class="badge theme">${label}</span>`);
    case 'prayer':
      return review.prayedDates.length > 0 ? renderPrayedDays(review) : [];
    case 'answers':
      return review.answeredPrayers.map(
        ({ title, answerText, date, answeredDate }) =>
          html`<div class="callout">
            <h3>${title}</h3>
            <p class="caption">${formatAnsweredDate(date, answeredDate, answeredDate)}</p>
            ${answerText !== '' && html`<p class="multiline">${answerText}</p>`}
          </div>`,
      );
    case 'lessons':
      return review.lessons.map(
        (lesson) =>
          html`<blockquote>
            <p class="multiline">${`“${lesson.text}”`}</p>
            <p class="caption">
              ${joinCaption(formatLessonSource(lesson), formatDate(lesson.date, 'short'))}
            </p>
          </blockquote>`,
      );
    case 'closing':
      return html`<p><i>${closingVerse.text}</i></p>
        <p class="caption">${closingVerse.label}</p>`;
  }
}

export function renderReviewDocument(review: YearReview, closingVerse: Passage): string {
  const sections = listReviewPages(review).map(
    (page) =>
      html`<section class="${page.kind}">
        <p class="label">${page.label}</p>
        <h2>${page.headline}</h2>
        <p class="caption">${page.caption}</p>
        ${renderPageContent(page, review, closingVerse)}
      </section>`,
  );
  return renderPrintDocument(`${review.year} in review`, html`${REVIEW_STYLES}${sections}`);
}
