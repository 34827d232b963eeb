import appConfig from '@/app.json';
import { dayOf } from '@/src/lib/time/days';
import { writeFullDay } from '@/src/lib/time/write';
import { writeSpan } from '@/src/lib/transfer/describe';
import { markup } from './html';
import {
  amountsSection,
  dosesSection,
  eventsSection,
  symptomsSection,
  weightSection,
} from './sections';

const NOTICE =
  'The user recorded everything here themselves. No clinician has checked it, and it is not medical advice.';

// Paper is white whatever the theme, and many printers have only black.
const STYLE = markup`
  @page { margin: 15mm; }
  body { margin: 0; color: #0f172a; font: 10pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  h1 { margin: 0; font-size: 18pt; }
  h2 { margin: 13pt 0 4pt; font-size: 12pt; break-after: avoid; }
  p { margin: 3pt 0; overflow-wrap: anywhere; }
  .aside { color: #475569; font-size: 8.5pt; }
  .notice { margin-top: 7pt; padding: 5pt 8pt; border: 1px solid #94a3b8; border-radius: 4pt; font-size: 9pt; }
  .together, tbody { break-inside: avoid; }
  table { width: 100%; border-collapse: collapse; font-size: 9pt; }
  th, td { padding: 2.5pt 16pt 2.5pt 0; text-align: left; vertical-align: top; white-space: nowrap; }
  tbody { border-bottom: 1px solid #cbd5e1; }
  th { color: #475569; border-bottom: 1px solid #475569; }
  .note { padding-top: 0; color: #475569; font-style: italic; }
  th:last-child, td:last-child { width: 100%; padding-right: 0; white-space: pre-wrap; overflow-wrap: anywhere; }
  .name { display: block; width: max-content; max-width: 32mm; white-space: normal; overflow-wrap: anywhere; }
  svg { display: block; width: 100%; margin-top: 4pt; fill: #475569; font-size: 11px; }
  .grid { stroke: #cbd5e1; }
  .line { fill: none; stroke: #1d4ed8; stroke-width: 2; stroke-linejoin: round; }
  .marks { fill: #1d4ed8; }
  .markers { fill: #0f172a; }`;

const SECTIONS = [dosesSection, amountsSection, weightSection, symptomsSection, eventsSection];

/** A summary as one HTML document that runs nothing and loads nothing. */
export function writeSummaryPage(summary, now) {
  const span = writeSpan(summary.first, summary.last);
  return markup`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
        <title>Dose summary, ${span}</title>
        <style>${STYLE}</style>
      </head>
      <body>
        <h1>Dose summary</h1>
        <p>${span} · made on ${writeFullDay(dayOf(now))} with ${appConfig.expo.name}</p>
        <p class="notice">${NOTICE}</p>
        ${SECTIONS.map((section) => section(summary))}
      </body>
    </html>`.text;
}
