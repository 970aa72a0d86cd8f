import { useMutation } from "@tanstack/react-query";
import { isEqual } from "es-toolkit";
import { useState } from "react";

import { createId } from "#domain/common/ids";
import { createItemFormSchema } from "#domain/safetyPlan/safetyPlan";
import { useClientServices } from "#hooks/app/useClientServices";
import { useActiveConnection } from "#hooks/connections/useConnections";
import { useCrisisCountry } from "#hooks/crisis/useCrisisCountry";
import { useDraftForm } from "#hooks/drafts/useDraftForm";
import { removeItem, saveItem } from "#services/safetyPlan/safetyPlanWrites";

const DRAFT_KEY = "safetyPlanItem";

function getFormValues(item) {
  return { text: item.text ?? "", phone: item.phone ?? "" };
}

/** Returns the `item` in the editor, or null. An item with a draft starts open. */
export function useEditedItem() {
  const { drafts } = useClientServices();
  const [item, setItem] = useState(
    () => drafts.getDraft(DRAFT_KEY)?.item ?? null,
  );

  function closeItem() {
    drafts.removeDraft(DRAFT_KEY);
    setItem(null);
  }

  return {
    item,
    openItem: setItem,
    openNewItem: (section) => setItem({ id: createId(), section }),
    closeItem,
  };
}

/** Returns an async function that saves an item, as an edit of `base` if given. */
function useSaveItem(base) {
  const services = useClientServices();
  const therapistId = useActiveConnection().data?.therapistId ?? null;
  return (item) => saveItem(services, item, therapistId, { base });
}

export function useItemForm(item, { onSaved, onRemoved }) {
  const services = useClientServices();
  const { dialingCountry } = useCrisisCountry();
  const saveMutation = useMutation({
    mutationFn: useSaveItem(item.createdAt ? item : undefined),
    onSuccess: onSaved,
  });
  const removeMutation = useMutation({
    mutationFn: () => removeItem(services, item),
    onSuccess: onRemoved,
  });
  const { form } = useDraftForm({
    draftKey: DRAFT_KEY,
    schema: createItemFormSchema(dialingCountry),
    defaultValues: getFormValues(item),
    toDraft: (values) => ({ item, values }),
    onSubmit: (fields) => saveMutation.mutate({ ...item, ...fields }),
  });
  const hasChanges = () => !isEqual(form.state.values, getFormValues(item));

  return { form, saveMutation, removeMutation, hasChanges };
}
