import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "#components/buttons/Button";
import { EmptyState } from "#components/states/EmptyState";
import { LoadState } from "#components/states/LoadState";
import { ROUTES } from "#constants/routes";
import { useAppConfig } from "#hooks/app/useAppConfig";
import { useOpenRegistrationEditor } from "#hooks/journal/useOpenRegistrationEditor";
import { spacing } from "#styles/tokens";

/** The Journal's empty or load state. `journal` comes from useRegistrations. */
export function JournalEmptyState({ journal }) {
  const { t } = useTranslation("journal");
  const navigation = useNavigation();
  const { openNewRegistration } = useOpenRegistrationEditor();
  const { data: registrations, status, isComplete, retry } = journal;
  const { isUpdateRequired } = useAppConfig();

  // An outdated app never pulls, and FirstSyncNotice says so.
  if (status === "ready" && !isComplete && isUpdateRequired) {
    return null;
  }
  if (status !== "loading" && registrations.length > 0) {
    return (
      <EmptyState
        illustration="search"
        title={t("noMatches.title")}
        message={t("noMatches.message")}
      />
    );
  }
  return (
    <LoadState
      status={status === "ready" && !isComplete ? "loading" : status}
      errorMessage={t("readError")}
      rowCount={4}
      onRetry={retry}
    >
      <EmptyState
        illustration="journal"
        title={t("empty.title")}
        message={t("empty.message")}
        actionLabel={t("empty.action")}
        actionIcon={Plus}
        onActionPress={openNewRegistration}
        style={styles.emptyState}
      />
      <Button
        label={t("empty.import")}
        variant="text"
        onPress={() => navigation.navigate(ROUTES.IMPORT)}
      />
    </LoadState>
  );
}

const styles = StyleSheet.create({
  emptyState: { paddingBottom: spacing.sm },
});
