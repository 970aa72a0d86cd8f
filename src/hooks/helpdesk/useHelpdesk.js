import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { helpTicketFormSchema } from "#domain/helpTicket";
import { createId } from "#domain/ids";
import { useUserServices } from "#hooks/app/useUserServices";
import { useSchemaForm } from "#hooks/forms/useSchemaForm";
import { useLiveQuery } from "#hooks/query/useLiveQuery";
import {
  createHelpTicketsQuery,
  submitHelpTicket,
} from "#services/helpdesk/helpTickets";

const DRAFT_KEY = "helpTicket";
const EMPTY_VALUES = { subject: "", message: "" };

// Each edit takes a new id: a retry adds no ticket, and changed text always does.
function storeDraft(drafts, values) {
  return values.subject || values.message
    ? drafts.saveDraft(DRAFT_KEY, { id: createId(), values })
    : drafts.removeDraft(DRAFT_KEY);
}

export function useHelpTickets() {
  return useLiveQuery(createHelpTicketsQuery(useUserServices()));
}

/** Returns the form of a new ticket. Its text is a draft until it is sent. */
export function useHelpTicketForm({ onSent }) {
  const services = useUserServices();
  const { drafts } = services;
  const [defaultValues] = useState(
    () => drafts.getDraft(DRAFT_KEY)?.values ?? EMPTY_VALUES,
  );
  const submit = useMutation({
    mutationFn: (ticket) => submitHelpTicket(services, ticket),
    onSuccess(result, { id }) {
      if (drafts.getDraft(DRAFT_KEY)?.id === id) {
        drafts.removeDraft(DRAFT_KEY);
      }
      onSent();
    },
  });
  const form = useSchemaForm({
    schema: helpTicketFormSchema,
    defaultValues,
    listeners: {
      onChange: ({ formApi }) => storeDraft(drafts, formApi.state.values),
    },
    onSubmit(values) {
      const id = drafts.getDraft(DRAFT_KEY)?.id ?? createId();
      submit.mutate({ ...values, id });
    },
  });
  return { form, submit };
}
