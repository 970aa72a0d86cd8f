import { html } from "#domain/report/html";

/** A4, in points. */
export const REPORT_PAGE = { width: 595, height: 842, margin: 42 };

export function renderStyles({ colors }) {
  return html`<style>
    @page {
      margin: ${REPORT_PAGE.margin}pt;
    }
    * {
      box-sizing: border-box;
      margin: 0;
      padding: 0;
    }
    body {
      color: ${colors.text};
      font:
        9.5pt/1.4 -apple-system,
        Roboto,
        Helvetica,
        Arial,
        sans-serif;
      overflow-wrap: anywhere;
      -webkit-print-color-adjust: exact;
    }
    header {
      align-items: flex-end;
      border-bottom: 1.5pt solid ${colors.primary};
      display: flex;
      gap: 24pt;
      justify-content: space-between;
      padding-bottom: 8pt;
    }
    header > :last-child {
      flex-shrink: 0;
      text-align: right;
    }
    h1 {
      color: ${colors.primary};
      font-size: 20pt;
      line-height: 1.2;
    }
    h2 {
      font-size: 11.5pt;
    }
    h3 {
      font-size: 10pt;
    }
    h2,
    h3 {
      break-after: avoid;
    }
    section {
      break-inside: avoid;
      margin-top: 11pt;
    }
    svg {
      display: block;
      margin-top: 5pt;
      width: 100%;
    }
    table {
      border-collapse: collapse;
      table-layout: fixed;
      width: 100%;
    }
    th {
      font-weight: normal;
    }
    .note {
      color: ${colors.secondaryText};
      font-size: 8.5pt;
    }
    .columns {
      display: flex;
      gap: 20pt;
    }
    .columns > * {
      flex: 1;
      min-width: 0;
    }
    .figures {
      gap: 8pt;
      margin-bottom: 7pt;
    }
    .figures > * {
      background: ${colors.surfaceMuted};
      border-radius: 6pt;
      padding: 6pt 9pt;
    }
    .figures strong {
      font-size: 18pt;
      line-height: 1.2;
    }
    .bars td {
      padding: 1pt 0;
    }
    .bars .label {
      width: 46%;
    }
    .bars .number {
      text-align: right;
      white-space: nowrap;
      width: 14%;
    }
    .bar {
      border-radius: 3pt;
      height: 7pt;
    }
    .calendar {
      border-collapse: separate;
      border-spacing: 1pt;
      font-size: 7pt;
      text-align: center;
      white-space: nowrap;
    }
    .calendar td {
      border-radius: 2pt;
      height: 14pt;
    }
    .calendar .month {
      text-align: left;
      width: 20pt;
    }
    .entries {
      margin-top: 18pt;
    }
    .entries h3 {
      border-bottom: 0.75pt solid ${colors.chipBorder};
      margin-top: 12pt;
      padding-bottom: 2pt;
    }
    article {
      align-items: flex-start;
      break-inside: avoid;
      display: flex;
      gap: 9pt;
      padding-top: 7pt;
    }
    .mood {
      border-radius: 5pt;
      flex: 0 0 34pt;
      line-height: 19pt;
      text-align: center;
    }
    .text {
      white-space: pre-wrap;
    }
  </style>`;
}
