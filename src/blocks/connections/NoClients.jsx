import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EmptyState } from "#components/states/EmptyState";
import { ROUTES } from "#constants/routes";

export function NoClients({ isFiltered }) {
  const { t } = useTranslation("connections");
  const navigation = useNavigation();

  if (isFiltered) {
    return (
      <EmptyState
        illustration="search"
        title={t("clients.noMatchTitle")}
        message={t("clients.noMatchMessage")}
      />
    );
  }
  return (
    <EmptyState
      illustration="people"
      title={t("clients.emptyTitle")}
      message={t("clients.emptyMessage")}
      actionLabel={t("clients.invite")}
      onActionPress={() => navigation.navigate(ROUTES.INVITE)}
    />
  );
}
