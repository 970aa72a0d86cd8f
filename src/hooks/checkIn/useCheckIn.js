import { useState } from "react";

import { useClientServices } from "#hooks/app/useClientServices";
import { useCurrentMinute } from "#hooks/app/useClock";
import { useHaptics } from "#hooks/app/useHaptics";
import { useRecord } from "#hooks/collections/useRecord";
import { createBlankOriginal } from "#hooks/journal/useRegistrationDrafts";

const NEXT_STEP_TIMEOUT_MS = 15 * 60_000;

/**
 * Home's check-in. `original` is the blank registration while its sheet is open.
 * `savedRegistration` is the result, saved from the sheet or the editor, until
 * `dismiss` or NEXT_STEP_TIMEOUT_MS.
 */
export function useCheckIn() {
  const services = useClientServices();
  const playHaptic = useHaptics();
  const now = useCurrentMinute();
  const [original, setOriginal] = useState(null);
  const [registrationId, setRegistrationId] = useState(null);
  const { data: record } = useRecord(
    services.collections.registrations,
    registrationId,
  );

  if (
    record &&
    Date.parse(now) - Date.parse(record.updatedAt) > NEXT_STEP_TIMEOUT_MS
  ) {
    setRegistrationId(null);
  }

  function openSheet(mood) {
    const blankOriginal = createBlankOriginal(services, { mood });
    playHaptic();
    setOriginal(blankOriginal);
    setRegistrationId(blankOriginal.id);
  }

  return {
    original,
    savedRegistration: record,
    openSheet,
    closeSheet: () => setOriginal(null),
    dismiss: () => setRegistrationId(null),
  };
}
