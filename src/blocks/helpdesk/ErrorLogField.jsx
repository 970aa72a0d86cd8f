import { useField } from "@tanstack/react-form";
import Wrench from "lucide-react-native/icons/wrench";
import { useTranslation } from "react-i18next";

import { SwitchRow } from "#components/inputs/SwitchRow";
import { ListGroup } from "#components/lists/ListGroup";

/** Attaches `errorLog` to a ticket, and shows exactly what will be sent. */
export function ErrorLogField({ form, errorLog }) {
  const { t } = useTranslation("helpdesk");
  const { state, handleChange } = useField({
    form,
    name: "isErrorLogAttached",
  });

  return (
    <ListGroup footer={state.value ? errorLog : undefined}>
      <SwitchRow
        icon={Wrench}
        label={t("errorLog")}
        description={t("errorLogDescription")}
        value={state.value}
        onChange={handleChange}
      />
    </ListGroup>
  );
}
