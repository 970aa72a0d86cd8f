import { useNavigation } from "@react-navigation/native";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";

import { RemovedPasswordNotice } from "#blocks/account/RemovedPasswordNotice";
import { SwitchAccountButton } from "#blocks/account/SwitchAccountButton";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { ListGroup } from "#components/lists/ListGroup";
import { ListRow } from "#components/lists/ListRow";
import { ROUTES } from "#constants/routes";
import { useAccountState } from "#hooks/account/useAccount";

export function RoleChoiceScreen() {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const { email } = useAccountState();

  return (
    <ScreenLayout title={t("role.title")} subtitle={email}>
      <RemovedPasswordNotice />
      <ListGroup>
        <ListRow
          icon={NotebookPen}
          label={t("role.client")}
          description={t("role.clientDescription")}
          onPress={() => navigation.navigate(ROUTES.CLIENT_ONBOARDING)}
        />
        <ListRow
          icon={Users}
          label={t("role.therapist")}
          description={t("role.therapistDescription")}
          onPress={() => navigation.navigate(ROUTES.THERAPIST_ONBOARDING)}
        />
      </ListGroup>
      <SwitchAccountButton />
    </ScreenLayout>
  );
}
