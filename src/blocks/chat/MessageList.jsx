import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { MessageRow } from "#blocks/chat/MessageRow";
import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { Button } from "#components/buttons/Button";
import { IconButton } from "#components/buttons/IconButton";
import { spacing } from "#styles/tokens";

// The maximum scroll offset, in points, at which a new message autoscrolls.
const AUTOSCROLL_THRESHOLD = 160;

function OlderPagesButton({ olderPages: { isLoading, error, loadMore } }) {
  const { t } = useTranslation("chat");

  return (
    <View>
      <ErrorNotice error={error} />
      <Button
        label={t("showEarlier")}
        variant="text"
        isBusy={isLoading}
        onPress={loadMore}
      />
    </View>
  );
}

/** Shows `rows` from the bottom up. `rowProps` go to each MessageRow. */
export function MessageList({ rows, olderPages, ...rowProps }) {
  const { t } = useTranslation("chat");
  const listRef = useRef(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const [newestRow] = rows;
  const sendingId = newestRow.state === "sending" ? newestRow.message.id : null;

  function scrollToNewest() {
    listRef.current.scrollToOffset({ offset: 0 });
  }

  useEffect(() => {
    if (sendingId) {
      scrollToNewest();
    }
  }, [sendingId]);

  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        inverted
        aria-label={t("messages")}
        data={rows}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item }) => <MessageRow row={item} {...rowProps} />}
        ListFooterComponent={
          olderPages.hasMore ? (
            <OlderPagesButton olderPages={olderPages} />
          ) : null
        }
        // An error changes the list's height, which would start another load.
        onEndReached={olderPages.error ? undefined : olderPages.loadMore}
        onEndReachedThreshold={0.5}
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > AUTOSCROLL_THRESHOLD)
        }
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD,
        }}
        initialNumToRender={15}
        windowSize={7}
        // On Android, text in a clipped view cannot be selected.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <IconButton
          icon={ChevronDown}
          label={t("showNewest")}
          variant="secondary"
          onPress={scrollToNewest}
          style={styles.newestButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  newestButton: { bottom: spacing.md, position: "absolute", right: spacing.lg },
});
