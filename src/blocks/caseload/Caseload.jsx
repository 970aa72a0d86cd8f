import ArrowDownWideNarrow from "lucide-react-native/icons/arrow-down-wide-narrow";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ClientList } from "#blocks/caseload/ClientList";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { LeftLiveNotice } from "#blocks/sessions/LeftLiveNotice";
import { IconButton } from "#components/buttons/IconButton";
import { ScrollingSection } from "#components/containers/ScrollingSection";
import { Chip } from "#components/inputs/Chip";
import { SearchField } from "#components/inputs/SearchField";
import { OptionSheet } from "#components/sheets/OptionSheet";
import { LoadState } from "#components/states/LoadState";
import { SORT_ORDERS } from "#domain/caseload/caseload";
import { useCaseload } from "#hooks/caseload/useCaseload";
import { spacing } from "#styles/tokens";

function SortButton({ sortOrder, onChange }) {
  const { t } = useTranslation("caseload");
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`sort.${sortOrder}`);

  return (
    <>
      <Chip
        icon={ArrowDownWideNarrow}
        label={label}
        accessibilityLabel={`${t("sortLabel")}: ${label}`}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={t("sortLabel")}
        options={SORT_ORDERS.map((value) => ({
          value,
          label: t(`sort.${value}`),
          description: t(`sortHints.${value}`),
        }))}
        value={sortOrder}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** The screen of a therapist's clients, with search and sorting. */
export function Caseload() {
  const { t } = useTranslation("caseload");
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState(null);
  const [sortOrder, setSortOrder] = useState("need");
  // Deferred, so that filtering does not block the search field's render.
  const deferredSearchText = useDeferredValue(searchText ?? "");
  const { data: caseload, status, retry } = useCaseload(sortOrder);
  const hasClients = status === "ready" && caseload.length > 0;
  const isSearching = searchText !== null;

  const controls = (
    <>
      <SortButton sortOrder={sortOrder} onChange={setSortOrder} />
      <IconButton
        icon={isSearching ? X : Search}
        label={isSearching ? t("closeSearch") : t("common:search")}
        onPress={() => setSearchText(isSearching ? null : "")}
      />
    </>
  );

  return (
    <ScreenLayout
      title={t("title")}
      titleAction={hasClients && controls}
      isScrollable={false}
    >
      <LeftLiveNotice style={styles.notice} />
      {hasClients && isSearching && (
        <View style={styles.search}>
          <SearchField
            autoFocus
            label={t("search")}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      {status === "ready" ? (
        <ClientList
          // Resets the scroll offset when the sort order changes.
          key={sortOrder}
          caseload={caseload}
          searchText={deferredSearchText}
        />
      ) : (
        <ScrollingSection>
          <LoadState status={status} onRetry={retry} />
        </ScrollingSection>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.sm, marginHorizontal: spacing.lg },
  search: { paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
});
