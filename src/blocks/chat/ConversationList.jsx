import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { AvailabilityEditor } from "#blocks/chat/AvailabilityEditor";
import { ConversationRow } from "#blocks/chat/ConversationRow";
import { ScrollingSection } from "#components/containers/ScrollingSection";
import { Stack } from "#components/containers/Stack";
import { SearchField } from "#components/inputs/SearchField";
import { EmptyState } from "#components/states/EmptyState";
import { LoadState } from "#components/states/LoadState";
import { ROUTES } from "#constants/routes";
import { filterClients } from "#domain/caseload/caseload";
import { useConversations } from "#hooks/chat/useConversations";
import { spacing } from "#styles/tokens";

function NoConversations({ isFiltered }) {
  const { t } = useTranslation("chat");
  const navigation = useNavigation();

  return isFiltered ? (
    <EmptyState
      illustration="search"
      title={t("conversations.noMatchTitle")}
      message={t("conversations.noMatchMessage")}
    />
  ) : (
    <EmptyState
      illustration="chat"
      title={t("conversations.emptyTitle")}
      message={t("conversations.emptyMessage")}
      actionLabel={t("conversations.invite")}
      onActionPress={() => navigation.navigate(ROUTES.INVITE)}
    />
  );
}

export function ConversationList() {
  const { t } = useTranslation("chat");
  const { data: conversations, status, retry } = useConversations();
  const [searchText, setSearchText] = useState("");
  const hasConversations = conversations.length > 0;

  if (status !== "ready") {
    return (
      <ScrollingSection hasTopPadding>
        <LoadState status={status} onRetry={retry} />
      </ScrollingSection>
    );
  }
  return (
    <FlatList
      data={filterClients(conversations, searchText)}
      renderItem={({ item }) => <ConversationRow connection={item} />}
      ListHeaderComponent={
        <Stack gap="lg" style={styles.header}>
          <AvailabilityEditor />
          {hasConversations && (
            <SearchField
              label={t("conversations.search")}
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
        </Stack>
      }
      ListEmptyComponent={<NoConversations isFiltered={hasConversations} />}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
  header: { paddingBottom: spacing.xs },
});
