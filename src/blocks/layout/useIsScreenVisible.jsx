import { useIsFocused } from "@react-navigation/native";
import { useContext } from "react";

import { OverlayVisibilityContext } from "#components/sheets/OverlayVisibilityContext";
import { useIsAppActive } from "#hooks/app/useIsAppActive";

/** True while the calling screen is focused, in the foreground and unlocked. */
export function useIsScreenVisible() {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isUnlocked = useContext(OverlayVisibilityContext);
  return isFocused && isAppActive && isUnlocked;
}
