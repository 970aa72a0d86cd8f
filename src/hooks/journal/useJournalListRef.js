import { useFocusEffect, useScrollToTop } from "@react-navigation/native";
import { useCallback, useRef } from "react";

import { useClientServices } from "#hooks/app/useClientServices";

/**
 * Returns the ref of the Journal's list. The list scrolls to the top when its
 * tab is pressed again, and when it regains focus with an added registration.
 */
export function useJournalListRef() {
  const { getRecords } = useClientServices().collections.registrations;
  const listRef = useRef(null);
  const countAtBlurRef = useRef(Infinity);
  useScrollToTop(listRef);

  useFocusEffect(
    useCallback(() => {
      if (getRecords().length > countAtBlurRef.current) {
        // A list ignores a scroll until its screen is displayed again.
        requestAnimationFrame(() =>
          listRef.current?.scrollToOffset({ offset: 0, animated: false }),
        );
      }
      return () => {
        countAtBlurRef.current = getRecords().length;
      };
    }, [getRecords]),
  );

  return listRef;
}
