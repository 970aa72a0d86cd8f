import { useNavigation } from "@react-navigation/native";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import Unlink from "lucide-react-native/icons/unlink";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DisconnectSheet } from "#blocks/connections/DisconnectSheet";
import { ListGroup } from "#components/lists/ListGroup";
import { ListRow } from "#components/lists/ListRow";
import { ROUTES } from "#constants/routes";
import { useActiveConnection } from "#hooks/connections/useConnections";

function ConnectionRow({ connection, status, retry }) {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();

  if (connection) {
    return (
      <ListRow
        icon={HeartHandshake}
        label={connection.therapistName}
        description={connection.institutionName}
      />
    );
  }
  if (status !== "ready") {
    return (
      <ListRow
        icon={HeartHandshake}
        label={t(`therapist.statuses.${status}`)}
        onPress={status === "error" ? retry : undefined}
      />
    );
  }
  return (
    <ListRow
      icon={HeartHandshake}
      label={t("therapist.connect")}
      description={t("therapist.connectDescription")}
      onPress={() => navigation.navigate(ROUTES.CONNECT)}
    />
  );
}

export function TherapistSettings() {
  const { t } = useTranslation("settings");
  const { data: connection, ...queryState } = useActiveConnection();
  const [connectionToEnd, setConnectionToEnd] = useState(null);

  return (
    <>
      <ListGroup title={t("therapist.title")}>
        <ConnectionRow connection={connection} {...queryState} />
        {connection && (
          <ListRow
            icon={Unlink}
            label={t("therapist.disconnect")}
            isDestructive
            onPress={() => setConnectionToEnd(connection)}
          />
        )}
      </ListGroup>
      {connectionToEnd && (
        <DisconnectSheet
          connection={connectionToEnd}
          onClose={() => setConnectionToEnd(null)}
        />
      )}
    </>
  );
}
