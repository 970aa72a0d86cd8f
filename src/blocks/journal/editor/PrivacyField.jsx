import { useField } from "@tanstack/react-form";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";

import { OfflineUnshareNotice } from "#blocks/journal/editor/OfflineUnshareNotice";
import { SwitchRow } from "#components/inputs/SwitchRow";
import { ListGroup } from "#components/lists/ListGroup";
import { useActiveConnection } from "#hooks/connections/useConnections";

export function PrivacyField({ form, original }) {
  const { t } = useTranslation("journal");
  const { connection } = useActiveConnection();
  const { state, handleChange } = useField({ form, name: "isPrivate" });
  const isPrivate = state.value;
  const sharedDescription = connection
    ? t("editor.sharedWith", { name: connection.therapistName })
    : t("editor.sharedOnceConnected");

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon={Lock}
          label={t("private")}
          description={isPrivate ? t("editor.notShared") : sharedDescription}
          value={isPrivate}
          onChange={handleChange}
        />
      </ListGroup>
      {isPrivate && <OfflineUnshareNotice registration={original} />}
    </>
  );
}
