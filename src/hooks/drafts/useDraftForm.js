import { isEqual, isPlainObject, mapValues } from "es-toolkit";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { createId } from "#domain/common/ids";
import { useUserServices } from "#hooks/app/useUserServices";
import { useSchemaForm } from "#hooks/forms/useSchemaForm";

/** Adds the fields that `value` lacks, at any depth. Arrays are not merged. */
function applyDefaults(value, defaultValue) {
  if (!isPlainObject(value) || !isPlainObject(defaultValue)) {
    return value;
  }
  return {
    ...defaultValue,
    ...mapValues(value, (field, name) =>
      applyDefaults(field, defaultValue[name]),
    ),
  };
}

/** Calls `onChange(values)` when the values change, and not for other state. */
function subscribeToValues(form, onChange) {
  let previousValues = form.store.state.values;
  const subscription = form.store.subscribe(({ values }) => {
    if (values !== previousValues) {
      previousValues = values;
      onChange(values);
    }
  });
  return () => subscription.unsubscribe();
}

/**
 * A useSchemaForm whose values are stored as the draft `{ id, values }` under
 * `draftKey` while they differ from `defaultValues`.
 *
 * - `toDraft(values)` can add fields to the draft, or return null to store none.
 * - `toValues(draft)` returns the values to restore; `defaultValues` supplies
 *   those that are missing.
 * - `onSubmit(output, draftId)`: `draftId` changes with each edit and survives a
 *   restart, so as the id of a new document it makes a retry idempotent.
 *
 * After a save, call `closeDraft()`, or `removeUnchangedDraft(draftId)` to keep
 * edits made since the submit. `discardDraft()` also resets the form.
 */
export function useDraftForm({
  draftKey,
  defaultValues,
  toDraft = (values) => ({ values }),
  toValues = (draft) => draft.values,
  onSubmit,
  ...formOptions
}) {
  const { drafts } = useUserServices();
  const [restoredValues, setRestoredValues] = useState(() => {
    const draft = drafts.getDraft(draftKey);
    return draft && applyDefaults(toValues(draft), defaultValues);
  });
  // A keyboard can commit an autocorrection during the closing transition.
  const isClosedRef = useRef(false);
  // The `draftId` of values that are stored as no draft.
  const unstoredIdRef = useRef(null);
  const form = useSchemaForm({
    ...formOptions,
    defaultValues: restoredValues ?? defaultValues,
    onSubmit: handleSubmit,
  });

  function handleSubmit(output) {
    unstoredIdRef.current ??= createId();
    return onSubmit(
      output,
      drafts.getDraft(draftKey)?.id ?? unstoredIdRef.current,
    );
  }

  const storeValues = useEffectEvent((values) => {
    if (isClosedRef.current) {
      return;
    }
    unstoredIdRef.current = null;
    const draft = isEqual(values, defaultValues) ? null : toDraft(values);
    if (draft) {
      drafts.saveDraft(draftKey, { ...draft, id: createId() });
    } else {
      drafts.removeDraft(draftKey);
    }
  });
  useEffect(
    () => subscribeToValues(form, (values) => storeValues(values)),
    [form],
  );

  function closeDraft() {
    isClosedRef.current = true;
    drafts.removeDraft(draftKey);
  }

  function discardDraft() {
    drafts.removeDraft(draftKey);
    setRestoredValues(null);
    form.reset(defaultValues);
  }

  return {
    form,
    isDraftRestored: restoredValues !== null,
    closeDraft,
    discardDraft,
    removeUnchangedDraft: (draftId) =>
      drafts.removeUnchangedDraft(draftKey, draftId),
  };
}
