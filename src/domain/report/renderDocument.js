import { html } from "#domain/report/html";
import { renderStyles } from "#domain/report/renderStyles";

export function formatFullDate(date, { formatPattern }) {
  return formatPattern(date, "D MMMM YYYY");
}

function renderHeader(title, { startDate, endDate }, context) {
  const { t, displayName, today } = context;
  const formatDate = (date) => formatFullDate(date, context);

  return html`<header>
    <div>
      <h1>${title}</h1>
      <h2>${displayName}</h2>
    </div>
    <div>
      <h2>${formatDate(startDate)} – ${formatDate(endDate)}</h2>
      <p class="note">
        ${t("report:document.createdOn", { date: formatDate(today) })}
      </p>
    </div>
  </header>`;
}

/** Returns an HTML document that loads nothing, about `context.displayName`. */
export function renderDocument({ title, range, body }, context) {
  return String(
    html`<!doctype html>
      <html lang="${context.language}">
        <head>
          <meta charset="utf-8" />
          <title>${title}</title>
          ${renderStyles(context)}
        </head>
        <body>
          ${renderHeader(title, range, context)} ${body}
        </body>
      </html>`,
  );
}
