import { useCallback, useMemo, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { RegistrationCard } from "#blocks/journal/RegistrationCard";
import { AppText } from "#components/texts/AppText";
import {
  groupRegistrationsByDay,
  selectNewestDays,
} from "#domain/journal/registrationDays";
import { useFormatters } from "#hooks/locale/useFormatters";
import { spacing } from "#styles/tokens";

const INITIAL_ROW_COUNT = 10;
// Registrations are sorted into rows as scrolling reaches them.
const PAGE_SIZE = 100;
// In viewport heights: the visible one, and two on either side.
const WINDOW_SIZE = 5;

// A row is a day's date or a registration.
const isDateRow = (row) => typeof row === "string";
const getRowKey = (row) => (isDateRow(row) ? `date/${row}` : row.id);

function DayHeader({ date }) {
  const { formatDay } = useFormatters();
  return (
    <AppText
      role="heading"
      variant="labelStrong"
      color="secondaryText"
      style={styles.dayHeader}
    >
      {formatDay(date)}
    </AppText>
  );
}

/**
 * Without transitions, as with reduced motion, a covered screen has
 * `display: "none"`. Its cells then measure 0, which would corrupt the offsets
 * from which FlatList selects the rows to render.
 */
function ListCell({ onLayout, onFocusCapture, style, children }) {
  function handleLayout(event) {
    if (event.nativeEvent.layout.height > 0) {
      onLayout?.(event);
    }
  }

  return (
    <View
      onLayout={handleLayout}
      onFocusCapture={onFocusCapture}
      style={[style, styles.row]}
    >
      {children}
    </View>
  );
}

/**
 * A virtualised list of `registrations`, grouped by day, newest first. Without
 * `onRegistrationPress`, each shows in full. `header`, `footer` and `empty` are
 * elements.
 */
export function RegistrationList({
  listRef,
  registrations,
  searchText,
  onRegistrationPress,
  onReplyPress,
  onEndReached,
  header,
  footer,
  empty,
}) {
  const [minimumCount, setMinimumCount] = useState(PAGE_SIZE);
  const newestRegistrations = useMemo(
    () => selectNewestDays(registrations, minimumCount),
    [registrations, minimumCount],
  );
  const rows = useMemo(
    () =>
      groupRegistrationsByDay(newestRegistrations).flatMap((day) => [
        day.date,
        ...day.registrations,
      ]),
    [newestRegistrations],
  );
  const renderRow = useCallback(
    ({ item: row }) =>
      isDateRow(row) ? (
        <DayHeader date={row} />
      ) : (
        <RegistrationCard
          registration={row}
          searchText={searchText}
          onPress={onRegistrationPress}
          onReplyPress={onReplyPress}
        />
      ),
    [searchText, onRegistrationPress, onReplyPress],
  );

  function handleEndReached() {
    setMinimumCount(newestRegistrations.length + PAGE_SIZE);
    if (newestRegistrations.length === registrations.length) {
      onEndReached?.();
    }
  }

  return (
    <FlatList
      ref={listRef}
      data={rows}
      CellRendererComponent={ListCell}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      onEndReached={handleEndReached}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  row: { paddingBottom: spacing.sm },
  header: { paddingBottom: spacing.xs },
  dayHeader: {
    marginBottom: -spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
});
