import { useMutation } from "@tanstack/react-query";
import { useMemo, useState } from "react";

import { countCustomMoods } from "#domain/transfer/importCandidates";
import { useActivityLabels } from "#hooks/activities/useActivityLabels";
import { useAppServices } from "#hooks/app/useAppServices";
import { useClientServices } from "#hooks/app/useClientServices";
import {
  importFile,
  pickImportFile,
  planImport,
  setDaylioPrivacy,
} from "#services/transfer/importRegistrations";

/** Returns the mutation that picks a file. `progress` is null unless it reads one. */
export function useImportFile() {
  const { fileSystem, clock } = useAppServices().adapters;
  const [progress, setProgress] = useState(null);
  const mutation = useMutation({
    mutationFn: () =>
      pickImportFile(fileSystem, {
        now: clock.getInstant(),
        onProgress: setProgress,
      }),
    onSettled: () => setProgress(null),
  });
  return { mutation, progress };
}

/** Returns what `file` would add, the user's choices, and the mutation that saves. */
export function useImportPreview(file) {
  const services = useClientServices();
  const [moodsByLabel, setMoodsByLabel] = useState(() => new Map());
  const { getActivityLabel } = useActivityLabels();
  // A Tidenote export keeps each registration's own privacy mark.
  const [isShared, setIsShared] = useState(file.sourceName === "tidenote");
  const [progress, setProgress] = useState(0);
  const [plan, setPlan] = useState(() => planImport(services, file));
  const candidates = plan.newCandidates;
  const customMoods = useMemo(() => countCustomMoods(candidates), [candidates]);
  const mutation = useMutation({
    mutationFn: () =>
      importFile(services, file, {
        getActivityLabel,
        moodsByLabel,
        isShared,
        onProgress: setProgress,
      }),
    onMutate: () => setProgress(0),
    // Records saved before the failure are not rolled back.
    onError: () => setPlan(planImport(services, file)),
  });

  return {
    candidates,
    upgradeCount: plan.upgrades.length,
    customMoods,
    moodsByLabel,
    setMood: (moodLabel, mood) =>
      setMoodsByLabel((moods) => new Map(moods).set(moodLabel, mood)),
    hasAllMoods: customMoods.every(({ moodLabel }) =>
      moodsByLabel.has(moodLabel),
    ),
    isShared,
    setIsShared,
    progress,
    mutation,
  };
}

/** Returns a mutation of `isPrivate` for all registrations from Daylio. */
export function useSetDaylioPrivacy() {
  const services = useClientServices();
  return useMutation({
    mutationFn: (isPrivate) => setDaylioPrivacy(services, isPrivate),
  });
}
