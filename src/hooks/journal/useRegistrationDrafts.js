import { useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { createId } from "#domain/common/ids";
import {
  createBlankRegistration,
  isNewRegistration,
} from "#domain/journal/registrationForm";
import { useClientServices } from "#hooks/app/useClientServices";
import { useRecord } from "#hooks/collections/useRecord";
import { useDraft } from "#hooks/drafts/useDraft";
import {
  findDraftOriginal,
  getRegistrationDraftKey,
  selectDraftOriginals,
} from "#services/journal/registrationDrafts";

export function createBlankOriginal({ userId, clock }, initialFields) {
  const now = clock.getInstant();
  return createBlankRegistration({
    id: createId(),
    clientId: userId,
    now,
    ...initialFields,
  });
}

/**
 * Returns the `original` of each stored draft, newest first. Typing changes
 * only a draft's values, so it does not render the caller again.
 */
export function useDraftOriginals() {
  return useStore(
    useClientServices().drafts.store,
    useShallow(selectDraftOriginals),
  );
}

export function useRegistrationDraft(registrationId) {
  return useDraft(getRegistrationDraftKey(registrationId));
}

/**
 * Returns the `original` that the editor starts from; later changes to the record
 * do not replace it. It is null while the record is absent or not loaded.
 * `discardDraft` starts over, and increments `resetCount`.
 */
export function useEditorOriginal({ registrationId, initialFields }) {
  const services = useClientServices();
  const {
    data: record,
    status,
    retry,
  } = useRecord(services.collections.registrations, registrationId);
  const [state, setState] = useState(() => {
    const draftOriginal = findDraftOriginal(services, {
      registrationId,
      initialFields,
    });
    const blankOriginal = registrationId
      ? null
      : createBlankOriginal(services, initialFields);
    return {
      original: draftOriginal ?? blankOriginal,
      isRestored: draftOriginal !== null,
      resetCount: 0,
    };
  });

  if (!state.original && record) {
    setState({ ...state, original: record });
  }

  function discardDraft() {
    const { original } = state;
    services.drafts.removeDraft(getRegistrationDraftKey(original.id));
    setState({
      original: isNewRegistration(original)
        ? createBlankOriginal(services)
        : null,
      isRestored: false,
      resetCount: state.resetCount + 1,
    });
  }

  return { ...state, status, retry, discardDraft };
}
