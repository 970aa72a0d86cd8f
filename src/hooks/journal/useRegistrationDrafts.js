import { useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { isNewRegistration } from "#domain/registrationForm";
import { useUserServices } from "#hooks/app/useUserServices";
import { useRecord } from "#hooks/collections/useRecord";
import {
  createBlankDraft,
  createDraft,
  findDraft,
  removeDraft,
  selectDrafts,
} from "#services/journal/registrationDrafts";

/**
 * Returns the `original` of each stored draft, newest first. Typing changes
 * only a draft's values, so it does not render the caller again.
 */
export function useDraftOriginals() {
  return useStore(
    useUserServices().drafts.store,
    useShallow((draftsByKey) =>
      selectDrafts(draftsByKey).map(({ original }) => original),
    ),
  );
}

/**
 * Returns the `draft` that the editor starts from; later changes to the record
 * do not replace it. It is null while the record is absent or not loaded.
 * `discardDraft` starts over, and increments `resetCount`.
 */
export function useInitialDraft({ registrationId, mood }) {
  const services = useUserServices();
  const { record, status, reload } = useRecord(
    services.collections.registrations,
    registrationId,
  );
  const [state, setState] = useState(() => {
    const storedDraft = findDraft(services, { registrationId, mood });
    const blankDraft = registrationId ? null : createBlankDraft(services, mood);
    return {
      draft: storedDraft ?? blankDraft,
      isRestored: storedDraft !== null,
      resetCount: 0,
    };
  });

  if (!state.draft && record) {
    setState({ ...state, draft: createDraft(record) });
  }

  function discardDraft() {
    const { original } = state.draft;
    removeDraft(services, original.id);
    setState({
      draft: isNewRegistration(original) ? createBlankDraft(services) : null,
      isRestored: false,
      resetCount: state.resetCount + 1,
    });
  }

  return { ...state, status, reload, discardDraft };
}
