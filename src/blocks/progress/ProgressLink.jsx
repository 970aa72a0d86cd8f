import { useNavigation } from "@react-navigation/native";
import Compass from "lucide-react-native/icons/compass";
import { useTranslation } from "react-i18next";

import { ListGroup } from "#components/lists/ListGroup";
import { ListRow } from "#components/lists/ListRow";
import { ROUTES } from "#constants/routes";

export function ProgressLink() {
  const { t } = useTranslation("progress");
  const navigation = useNavigation();

  return (
    <ListGroup>
      <ListRow
        icon={Compass}
        label={t("title")}
        description={t("description")}
        onPress={() => navigation.navigate(ROUTES.PROGRESS)}
      />
    </ListGroup>
  );
}
