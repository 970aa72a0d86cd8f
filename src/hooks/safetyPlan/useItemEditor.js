import { useMutation } from "@tanstack/react-query";
import { isEqual } from "es-toolkit";
import { useState } from "react";

import { createId } from "#domain/ids";
import { itemFormSchema } from "#domain/safetyPlan";
import { useUserServices } from "#hooks/app/useUserServices";
import { useActiveConnection } from "#hooks/connections/useConnections";
import { useSchemaForm } from "#hooks/forms/useSchemaForm";
import { removeItem, saveItem } from "#services/safetyPlan/safetyPlanWrites";

const DRAFT_KEY = "safetyPlanItem";

function getFormValues(item) {
  return { text: item.text ?? "", phone: item.phone ?? "" };
}

/**
 * Returns the open `draft`, `{ item, values }` or null. A draft that the app
 * was closed on opens again.
 */
export function useItemDraft() {
  const { drafts } = useUserServices();
  const [draft, setDraft] = useState(() => drafts.getDraft(DRAFT_KEY));
  const openItem = (item) => setDraft({ item, values: getFormValues(item) });

  function closeDraft() {
    drafts.removeDraft(DRAFT_KEY);
    setDraft(null);
  }

  return {
    draft,
    openItem,
    openNewItem: (section) => openItem({ id: createId(), section }),
    closeDraft,
  };
}

/** Returns an async function that saves an item. */
export function useSaveItem() {
  const services = useUserServices();
  const therapistId = useActiveConnection().connection?.therapistId ?? null;
  return (item) => saveItem(services, item, therapistId);
}

export function useItemForm({ item, values }, { onSaved, onRemoved }) {
  const services = useUserServices();
  const save = useMutation({ mutationFn: useSaveItem(), onSuccess: onSaved });
  const remove = useMutation({
    mutationFn: () => removeItem(services, item),
    onSuccess: onRemoved,
  });
  const form = useSchemaForm({
    schema: itemFormSchema,
    defaultValues: values,
    listeners: {
      onChange: ({ formApi }) =>
        services.drafts.saveDraft(DRAFT_KEY, {
          item,
          values: formApi.state.values,
        }),
    },
    onSubmit: (fields) => save.mutate({ ...item, ...fields }),
  });
  const hasChanges = () => !isEqual(form.state.values, getFormValues(item));

  return { form, save, remove, hasChanges };
}
