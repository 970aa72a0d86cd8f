import debounce from "lodash.debounce";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { FieldError } from "#components/inputs/FieldError";
import { SearchField } from "#components/inputs/SearchField";

const DEBOUNCE_MS = 200;
// As long as the longest title. Searching for a pasted page would take seconds.
const MAX_SEARCH_LENGTH = 100;

/**
 * Keeps the typed text itself, so a keystroke re-renders no list. Calls the
 * stable `onSearch` with the trimmed text once typing pauses.
 */
export function ArticleSearchField({ onSearch }) {
  const { t } = useTranslation("library");
  const [text, setText] = useState("");
  const scheduleSearch = useMemo(
    () => debounce(onSearch, DEBOUNCE_MS),
    [onSearch],
  );
  useEffect(() => scheduleSearch.cancel, [scheduleSearch]);

  function handleChangeText(nextText) {
    setText(nextText);
    if (nextText.length <= MAX_SEARCH_LENGTH) {
      scheduleSearch(nextText.trim());
    }
  }

  return (
    <>
      <SearchField
        label={t("search.label")}
        value={text}
        onChangeText={handleChangeText}
      />
      {text.length > MAX_SEARCH_LENGTH && (
        <FieldError
          message={t("search.tooLong", { limit: MAX_SEARCH_LENGTH })}
        />
      )}
    </>
  );
}
