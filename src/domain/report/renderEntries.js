import { sortBy } from "es-toolkit";

import {
  getRegistrationTime,
  MAX_MOOD,
  THOUGHT_RECORD_TEXT_FIELDS,
} from "#domain/journal/registration";
import { html } from "#domain/report/html";

function renderField(label, value) {
  return value
    ? html`<p>
        <span class="note">${label}:</span> <span class="text">${value}</span>
      </p>`
    : null;
}

function renderThoughtRecord(thoughtRecord, { t }) {
  return [...THOUGHT_RECORD_TEXT_FIELDS, "moodAfter"].map((field) =>
    renderField(
      t(`journal:thoughtRecord.labels.${field}`),
      thoughtRecord[field],
    ),
  );
}

function renderEntry(registration, context) {
  const {
    t,
    formatTime,
    getActivityLabel,
    getFeelingLabel,
    getMoodColor,
    getTypeLabel,
  } = context;
  const { type, mood, feelings, text, situation, thoughtRecord } = registration;
  const feelingsField = renderField(
    t("report:document.feelings"),
    feelings.map(getFeelingLabel).join(", "),
  );
  const activitiesField = renderField(
    t("report:document.activities"),
    registration.activities.map(getActivityLabel).join(", "),
  );

  return html`<article>
    <div class="mood" style="background: ${getMoodColor(mood)}">
      <strong>${mood}</strong><small>/${MAX_MOOD}</small>
    </div>
    <div>
      <p>
        <strong>${formatTime(getRegistrationTime(registration))}</strong> ·
        ${getTypeLabel(type)}
      </p>
      <p class="text">${text}</p>
      ${feelingsField} ${activitiesField}
      ${renderField(t("journal:situation"), situation)}
      ${thoughtRecord && renderThoughtRecord(thoughtRecord, context)}
    </div>
  </article>`;
}

function renderDay({ date, registrations }, context) {
  const entries = sortBy(registrations, ["occurredAt"]).map((registration) =>
    renderEntry(registration, context),
  );
  return [html`<h3>${context.formatLongDate(date)}</h3>`, ...entries];
}

/** Returns the registrations of `recordedDays` in full, oldest first. */
export function renderEntries(recordedDays, context) {
  return html`<div class="entries">
    <h2>${context.t("report:document.registrations")}</h2>
    ${recordedDays.map((day) => renderDay(day, context))}
  </div>`;
}
