import { compact, countBy } from "es-toolkit";

import { calculateMeanRatings, listResults } from "#domain/attempts/results";
import { toDeviceDate, toDeviceTime } from "#domain/common/calendar";
import { renderGoals, renderScores } from "#domain/progress/renderProgress";
import { html } from "#domain/report/html";
import { formatFullDate, renderDocument } from "#domain/report/renderDocument";
import {
  getAuthor,
  getDisplayStatus,
  getDurationMinutes,
  getSessionStart,
} from "#domain/sessions/session";
import { hasText } from "#domain/sessionNotes/sessionNotes";
import { summarizeHomework } from "#domain/tasks/homework";
import { getCompletionTime } from "#domain/tasks/occurrence";
import { isRoutine } from "#domain/tasks/schedule";
import { listOccurrences, listSeries } from "#domain/tasks/taskSeries";

function formatFullInstant(instant, context) {
  const date = formatFullDate(toDeviceDate(instant), context);
  return `${date}, ${context.formatTime(toDeviceTime(instant))}`;
}

function renderItem(label, text) {
  return html`<article>
    <div>
      <p class="note">${label}</p>
      <p class="text">${text}</p>
    </div>
  </article>`;
}

// Not a <section>, which the stylesheet keeps on one page.
function renderPart(title, items) {
  return items.length > 0
    ? html`<div class="entries">
        <h2>${title}</h2>
        ${items}
      </div>`
    : null;
}

function renderOverview({ connection, sessions, isComplete }, { t }) {
  const { clientEmail, therapistName, institutionName } = connection;
  const counts = countBy(sessions, ({ isMissed, cancelledAt, startedAt }) => {
    if (cancelledAt) {
      return isMissed ? "missedCount" : "cancelledCount";
    }
    return startedAt ? "heldCount" : "bookedCount";
  });
  const zeroCounts = {
    heldCount: 0,
    missedCount: 0,
    cancelledCount: 0,
    bookedCount: 0,
  };

  return html`<section>
    <p>${t("discharge:document.client", { clientEmail })}</p>
    <p>
      ${t("discharge:document.therapist", { therapistName, institutionName })}
    </p>
    <p>
      ${t("discharge:document.sessionCounts", { ...zeroCounts, ...counts })}
    </p>
    <p class="note">${t("discharge:document.scope")}</p>
    <strong>${isComplete ? null : t("discharge:document.incomplete")}</strong>
  </section>`;
}

/** Returns null without a `date`. `name` is a key of `discharge:document.dates`. */
function describeDate(name, date, context) {
  return date
    ? context.t(`discharge:document.dates.${name}`, {
        date: formatFullDate(date, context),
      })
    : null;
}

function describeInstant(name, instant, context) {
  return describeDate(name, instant && toDeviceDate(instant), context);
}

function describeRoutineDates(series, context) {
  const { dueDate, endDate, pastSchedules } = series.task;
  const startDate = pastSchedules[0]?.dueDate ?? dueDate;
  const doneDates = listOccurrences(series)
    .filter(getCompletionTime)
    .map(({ date }) => date);
  return [
    endDate
      ? context.t("discharge:document.dates.range", {
          startDate: formatFullDate(startDate, context),
          endDate: formatFullDate(endDate, context),
        })
      : describeDate("start", startDate, context),
    describeDate("lastDone", doneDates.sort().at(-1), context),
  ];
}

/** A task stores no assignment date, so one without dates shows `updatedAt`. */
function describeHomeworkDates(series, context) {
  const { task } = series;
  const texts = compact([
    ...(isRoutine(task)
      ? describeRoutineDates(series, context)
      : [
          describeDate("due", task.dueDate, context),
          describeInstant("done", task.completedAt, context),
        ]),
    task.removedBy === "therapist" &&
      describeInstant("withdrawn", task.removedAt, context),
  ]);
  return texts.length > 0
    ? texts.join(" · ")
    : describeInstant("changed", task.updatedAt, context);
}

function renderHomework({ tasks, occurrences }, range, context) {
  const { now, describeProgress, describeRatings, listChanges } = context;
  return summarizeHomework(listSeries({ tasks, occurrences }), {
    range,
    now,
  }).map((progress) => {
    const { title, kind } = progress.item;
    const means = calculateMeanRatings(listResults(progress.attempts, kind));
    const details = compact([
      describeProgress(progress),
      means && describeRatings({ ...means, kind }, context.formatDecimal),
      ...listChanges(progress),
    ]);
    return html`<article>
      <div>
        <p class="text">${title}</p>
        <p class="note">${describeHomeworkDates(progress.series, context)}</p>
        <p class="note">${details.join(" · ")}</p>
      </div>
    </article>`;
  });
}

function renderSession(session, connection, context) {
  const { t, now } = context;
  const heading = [
    formatFullInstant(getSessionStart(session), context),
    t("sessions:duration", { minutes: getDurationMinutes(session) }),
    t(`sessions:statuses.${getDisplayStatus(session, now)}`),
  ].join(" · ");
  const notes = session.notes.filter(hasText).map(({ authorId, text }) => {
    const { name, role } = getAuthor(connection, authorId);
    return renderItem(`${name} (${t(`sessionNotes:roles.${role}`)})`, text);
  });

  return [
    html`<h3>${heading}</h3>`,
    session.agenda && renderItem(t("sessionRoom:agenda.title"), session.agenda),
    notes,
  ];
}

function renderPrivateNote({ sessionId, createdAt, text }, sessions, context) {
  const session = sessions.find(({ id }) => id === sessionId);
  const label = compact([
    formatFullInstant(createdAt, context),
    session &&
      context.t("discharge:document.aboutSession", {
        time: formatFullInstant(getSessionStart(session), context),
      }),
  ]).join(" · ");
  return renderItem(label, text);
}

/**
 * Returns an HTML document. `record` is a result of fetchTreatmentRecord with its
 * `connection`, and useShareTreatmentRecord builds `context`.
 */
export function renderTreatmentRecord(record, context) {
  const { t, now } = context;
  const { connection, sessions, privateNotes } = record;
  const today = toDeviceDate(now);
  const range = {
    startDate: toDeviceDate(connection.connectedAt),
    endDate: today,
  };
  const body = [
    renderOverview(record, context),
    renderGoals(record.goals, context),
    renderScores(record.responses, context),
    renderPart(
      t("discharge:document.homework"),
      renderHomework(record, range, context),
    ),
    renderPart(
      t("sessions:title"),
      sessions.map((session) => renderSession(session, connection, context)),
    ),
    renderPart(
      t("discharge:document.privateNotes"),
      privateNotes.map((note) => renderPrivateNote(note, sessions, context)),
    ),
  ];

  return renderDocument(
    { title: t("discharge:record.title"), range, body },
    { ...context, today, displayName: connection.clientName },
  );
}
