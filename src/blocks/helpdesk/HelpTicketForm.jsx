import Send from "lucide-react-native/icons/send";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { FormTextField } from "#blocks/forms/FormTextField";
import { SubmitButton } from "#blocks/forms/SubmitButton";
import { ErrorLogField } from "#blocks/helpdesk/ErrorLogField";
import { MAX_TICKET_MESSAGE_LENGTH } from "#domain/helpdesk/helpTicket";
import { useHelpTicketForm } from "#hooks/helpdesk/useHelpdesk";

export function HelpTicketForm({ onSent }) {
  const { t } = useTranslation("helpdesk");
  const { form, submitMutation, errorLog } = useHelpTicketForm({ onSent });
  const messageRef = useRef(null);

  return (
    <>
      <FormTextField
        form={form}
        name="subject"
        label={t("subject")}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => messageRef.current.focus()}
      />
      <FormTextField
        form={form}
        name="message"
        ref={messageRef}
        label={t("message")}
        hint={t("messageHint")}
        characterLimit={MAX_TICKET_MESSAGE_LENGTH}
        multiline
      />
      {errorLog ? <ErrorLogField form={form} errorLog={errorLog} /> : null}
      <SubmitButton
        form={form}
        mutation={submitMutation}
        icon={Send}
        label={t("send")}
      />
    </>
  );
}
