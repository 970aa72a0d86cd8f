import { useEffect } from "react";

import { useCloseScreen } from "#hooks/navigation/useCloseScreen";

/** Closes the calling screen, and all above it but Crisis, once `hasEnded`. */
export function useCloseWhenEnded(hasEnded) {
  const closeScreen = useCloseScreen();

  useEffect(() => {
    if (hasEnded) {
      closeScreen();
    }
  }, [hasEnded, closeScreen]);
}
