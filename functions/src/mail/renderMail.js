import { en } from "./templates/en.js";
import { nl } from "./templates/nl.js";

export const TEMPLATES_BY_LANGUAGE = { en, nl };

/** Returns `{ subject, text }`. Templates put users' text in the body only. */
export function renderMail(templateName, language, values) {
  const { subject, paragraphs } =
    TEMPLATES_BY_LANGUAGE[language][templateName](values);
  return { subject, text: paragraphs.join("\n\n") };
}
