import { useNavigation } from "@react-navigation/native";
import Unlink from "lucide-react-native/icons/unlink";
import { useTranslation } from "react-i18next";

import { TreatmentRecordRow } from "#blocks/discharge/TreatmentRecordRow";
import { ListGroup } from "#components/lists/ListGroup";
import { ListRow } from "#components/lists/ListRow";
import { ROUTES } from "#constants/routes";

export function DischargeLinks({ connection }) {
  const { t } = useTranslation("discharge");
  const navigation = useNavigation();
  const params = { connectionId: connection.id };

  return (
    <ListGroup>
      <TreatmentRecordRow connection={connection} />
      <ListRow
        icon={Unlink}
        label={t("title")}
        onPress={() => navigation.navigate(ROUTES.END_TREATMENT, params)}
      />
    </ListGroup>
  );
}
