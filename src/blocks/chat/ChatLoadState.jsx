import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { EmptyState } from "#components/states/EmptyState";
import { ErrorState } from "#components/states/ErrorState";
import { Skeleton } from "#components/states/Skeleton";
import { spacing } from "#styles/tokens";

/** Replaces a list that has no rows. `children` show if `status` is "ready". */
export function ChatLoadState({ status, onRetry, children }) {
  const { t } = useTranslation("chat");

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {status === "loading" && <Skeleton />}
      {status === "error" && (
        <ErrorState message={t("errors.notLoaded")} onRetry={onRetry} />
      )}
      {status === "offline" && (
        <EmptyState
          illustration="offline"
          title={t("offline.title")}
          message={t("offline.message")}
        />
      )}
      {status === "ready" && children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
});
