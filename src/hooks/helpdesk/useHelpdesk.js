import { useMutation } from "@tanstack/react-query";

import { helpTicketFormSchema } from "#domain/helpdesk/helpTicket";
import { useUserServices } from "#hooks/app/useUserServices";
import { useDraftForm } from "#hooks/drafts/useDraftForm";
import { useErrorLog } from "#hooks/helpdesk/useErrorLog";
import { useLiveQuery } from "#hooks/query/useLiveQuery";
import {
  createHelpTicketsQuery,
  submitHelpTicket,
} from "#services/helpdesk/helpTickets";

const EMPTY_VALUES = { subject: "", message: "", isErrorLogAttached: false };

export function useHelpTickets() {
  return useLiveQuery(createHelpTicketsQuery(useUserServices()));
}

/** Returns the form of a new ticket. Its text is a draft until it is sent. */
export function useHelpTicketForm({ onSent }) {
  const services = useUserServices();
  const errorLog = useErrorLog();
  const submitMutation = useMutation({
    mutationFn: (ticket) => submitHelpTicket(services, ticket),
    onSuccess(result, { id }) {
      removeUnchangedDraft(id);
      onSent();
    },
  });
  const { form, removeUnchangedDraft } = useDraftForm({
    draftKey: "helpTicket",
    schema: helpTicketFormSchema,
    defaultValues: EMPTY_VALUES,
    toDraft: (values) => (values.subject || values.message ? { values } : null),
    onSubmit({ isErrorLogAttached, ...values }, id) {
      submitMutation.mutate({
        ...values,
        id,
        errorLog: isErrorLogAttached ? errorLog : null,
      });
    },
  });
  return { form, submitMutation, errorLog };
}
