import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EmptyState } from "#components/states/EmptyState";
import { ROUTES } from "#constants/routes";

export function NoClients({ isFiltered }) {
  const { t } = useTranslation("caseload");
  const navigation = useNavigation();

  if (isFiltered) {
    return (
      <EmptyState
        illustration="search"
        title={t("noMatchTitle")}
        message={t("noMatchMessage")}
      />
    );
  }
  return (
    <EmptyState
      illustration="people"
      title={t("emptyTitle")}
      message={t("emptyMessage")}
      actionLabel={t("invite")}
      onActionPress={() => navigation.navigate(ROUTES.INVITE)}
    />
  );
}
