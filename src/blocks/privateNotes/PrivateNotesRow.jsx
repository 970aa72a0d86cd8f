import { useNavigation } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";

import { ListRow } from "#components/lists/ListRow";
import { ROUTES } from "#constants/routes";

/** Opens the private notes on the client of `connection`. Other props go to ListRow. */
export function PrivateNotesRow({ connection, ...rowProps }) {
  const { t } = useTranslation("privateNotes");
  const navigation = useNavigation();
  const { id: connectionId, clientId, clientName } = connection;

  return (
    <ListRow
      icon={Lock}
      label={t("title")}
      onPress={() =>
        navigation.navigate(ROUTES.PRIVATE_NOTES, {
          connectionId,
          clientId,
          clientName,
        })
      }
      {...rowProps}
    />
  );
}
