import { useState } from "react";

import { suggestFeelings } from "#domain/feelings";
import { useUserServices } from "#hooks/app/useUserServices";

/**
 * Returns the feelings to offer, most used first. They are ranked once, so no
 * chip moves while the editor is open, and a save counts nothing again.
 */
export function useSuggestedFeelings() {
  const { registrations } = useUserServices().collections;
  const [feelings] = useState(() =>
    suggestFeelings(registrations.getRecords()),
  );
  return feelings;
}
