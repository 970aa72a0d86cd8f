import { useIsFocused } from "@react-navigation/native";
import { useContext } from "react";

import { CrisisLink } from "#blocks/layout/CrisisLink";
import { OverlayVisibilityContext } from "#components/sheets/OverlayVisibilityContext";
import { SheetAccessoryContext } from "#components/sheets/SheetAccessoryContext";

const crisisLink = <CrisisLink />;

/**
 * Repeats the crisis link above the sheets of one screen, since a backdrop
 * covers the header. An open sheet is hidden while another screen has the
 * focus, and returns with its input.
 */
export function SheetScope({ children }) {
  const areOverlaysVisible = useContext(OverlayVisibilityContext);
  const isFocused = useIsFocused();

  return (
    <OverlayVisibilityContext value={areOverlaysVisible && isFocused}>
      <SheetAccessoryContext value={crisisLink}>
        {children}
      </SheetAccessoryContext>
    </OverlayVisibilityContext>
  );
}
