const LOINC_SYSTEM = "http://loinc.org";
const MAX_TEXT_LENGTH = 2000;

/** Returns the extensions of `element` whose URL ends in one of `names`. */
export function listExtensions(element, ...names) {
  return (element?.extension ?? []).filter(({ url }) =>
    names.includes(url.split("/").at(-1)),
  );
}

/** A code without a `system` counts as LOINC. */
export function listLoincCodes(element) {
  return element.code
    .filter(({ system = LOINC_SYSTEM }) => system === LOINC_SYSTEM)
    .map(({ code }) => code);
}

/** Returns the items below `parent` at any depth, in document order. */
export function listItems(parent) {
  return parent.item.flatMap((item) => [item, ...listItems(item)]);
}

/** Returns "nl" for "nl-BE". */
export function getLanguageCode(languageTag = "") {
  const [code] = languageTag.toLowerCase().split(/[-_]/);
  if (!/^[a-z]{2,3}$/.test(code)) {
    throw new Error(`language "${languageTag}" is not a tag such as "en-GB"`);
  }
  return code;
}

function readTranslation(extension) {
  const [language] = listExtensions(extension, "lang");
  const [content] = listExtensions(extension, "content");
  return [language?.valueCode, content?.valueString ?? content?.valueMarkdown];
}

/** Returns `element[name]` and its translations by language, or null if blank. */
export function readText(
  element,
  name,
  { language, maxLength = MAX_TEXT_LENGTH },
) {
  if (!element[name]?.trim()) {
    return null;
  }
  const entries = [
    ...listExtensions(element[`_${name}`], "translation").map(readTranslation),
    [language, element[name]],
  ].filter(([, text]) => text?.trim());
  if (entries.some(([, text]) => text.length > maxLength)) {
    throw new Error(
      `${name} "${element[name].slice(0, 40)}…" exceeds ${maxLength} characters`,
    );
  }
  return Object.fromEntries(
    entries.map(([tag, text]) => [
      getLanguageCode(tag),
      text.normalize("NFC").trim(),
    ]),
  );
}

export function createItemError({ linkId }, cause) {
  return new Error(`item "${linkId}" ${cause}`);
}
