import { useIsFocused } from "@react-navigation/native";
import { useCallback, useState } from "react";

export const INITIAL_ROW_COUNT = 8;

// Rows that a fast scroll passes do not count as visible.
const VIEWABILITY_CONFIG = {
  itemVisiblePercentThreshold: 1,
  minimumViewTime: 150,
};

/**
 * Returns `listProps` for a FlatList, and whether a row of it is on screen.
 * Until the list has measured itself, its initial rows count as visible.
 */
export function useVisibleRows() {
  const isFocused = useIsFocused();
  const [visibleIds, setVisibleIds] = useState(null);
  const onViewableItemsChanged = useCallback(
    ({ viewableItems }) => setVisibleIds(viewableItems.map(({ key }) => key)),
    [],
  );
  const isRowVisible = useCallback(
    ({ item, index }) =>
      isFocused && (visibleIds?.includes(item.id) ?? index < INITIAL_ROW_COUNT),
    [isFocused, visibleIds],
  );

  return {
    isRowVisible,
    listProps: {
      initialNumToRender: INITIAL_ROW_COUNT,
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged,
    },
  };
}
