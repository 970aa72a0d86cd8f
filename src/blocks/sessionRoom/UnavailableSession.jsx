import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { OrphanedDrafts } from "#blocks/sessionNotes/OrphanedDrafts";
import { EmptyState } from "#components/states/EmptyState";
import { LoadState } from "#components/states/LoadState";

/** The screen of a session that has not loaded, was deleted or is not readable. */
export function UnavailableSession({ sessionId, status, retry }) {
  const { t } = useTranslation("sessionRoom");
  const navigation = useNavigation();

  return (
    <ScreenLayout title={t("title")} isTitleCompact>
      <OrphanedDrafts sessionId={sessionId} />
      <LoadState status={status} onRetry={retry}>
        <EmptyState
          illustration="sessions"
          title={t("unavailableTitle")}
          message={t("unavailable")}
          actionLabel={t("leave")}
          onActionPress={() => navigation.popToTop()}
        />
      </LoadState>
    </ScreenLayout>
  );
}
