import { html, type Html } from './html';

// Paper is always light, and the print renderer cannot load the app's fonts.
// prettier-ignore
const PRINT_STYLES = html`
  <style>
    @page { margin: 18mm; }
    * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { margin: 0; color: #1c1e21; font: 12pt/1.6 Georgia, 'Noto Serif', serif; overflow-wrap: anywhere; }
    h1, h2, h3, .label, .caption, .badge { font-family: -apple-system, Roboto, sans-serif; }
    h1, h2, h3, .label { break-after: avoid; }
    h1 { margin: 0 0 4pt; font-size: 22pt; line-height: 1.25; }
    h2 { margin: 20pt 0 6pt; color: #007373; font-size: 14pt; }
    h3 { margin: 12pt 0 2pt; font-size: 12pt; }
    p, ul, ol { margin: 0 0 8pt; }
    blockquote { margin: 6pt 0; padding-left: 10pt; border-left: 2pt solid #007373; color: #5f666b; }
    header { margin-bottom: 14pt; padding-bottom: 8pt; border-bottom: 1.5pt solid #008080; }
    .label { margin: 0 0 2pt; color: #8a5a00; font-size: 8pt; font-weight: 600; letter-spacing: 0.08em; text-transform: uppercase; }
    .caption { margin: 0 0 6pt; color: #5f666b; font-size: 10pt; }
    .badge { margin-right: 4pt; padding: 2pt 6pt; border-radius: 5pt; background: #e3f1f1; color: #007373; font-size: 9pt; font-weight: 600; }
    .callout { margin: 12pt 0; padding: 10pt 12pt 4pt; border-radius: 10pt; background: #fbf1dc; break-inside: avoid; }
    .multiline { white-space: pre-wrap; }
    .line { margin: 0; white-space: pre-wrap; }
    .bullet { display: list-item; margin-left: 16pt; }
    .new-page { break-before: page; }
    .handwriting { display: block; width: 100%; height: 185mm; margin: 0 auto 10pt; break-inside: avoid; }
  </style>
`;

/** A complete document for `FileService.sharePdf`. Its policy forbids scripts and every network request. */
export function renderPrintDocument(title: string, body: Html): string {
  return html`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
        <title>${title}</title>
        ${PRINT_STYLES}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
