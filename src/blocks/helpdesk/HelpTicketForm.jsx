import Send from "lucide-react-native/icons/send";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { FormTextField } from "#blocks/forms/FormTextField";
import { SubmitButton } from "#blocks/forms/SubmitButton";
import { MAX_TICKET_MESSAGE_LENGTH } from "#domain/helpTicket";
import { useHelpTicketForm } from "#hooks/helpdesk/useHelpdesk";

export function HelpTicketForm({ onSent }) {
  const { t } = useTranslation("settings");
  const { form, submit } = useHelpTicketForm({ onSent });
  const messageRef = useRef(null);

  return (
    <>
      <FormTextField
        form={form}
        name="subject"
        label={t("helpdesk.subject")}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => messageRef.current.focus()}
      />
      <FormTextField
        form={form}
        name="message"
        ref={messageRef}
        label={t("helpdesk.message")}
        hint={t("helpdesk.messageHint")}
        characterLimit={MAX_TICKET_MESSAGE_LENGTH}
        multiline
      />
      <SubmitButton
        form={form}
        mutation={submit}
        icon={Send}
        label={t("helpdesk.send")}
      />
    </>
  );
}
