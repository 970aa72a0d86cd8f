import { useMutation } from "@tanstack/react-query";
import { useMemo, useState } from "react";

import { countCustomMoods } from "#domain/importCandidates";
import { useAppServices } from "#hooks/app/useAppServices";
import { useUserServices } from "#hooks/app/useUserServices";
import {
  importCandidates,
  pickImportFile,
  selectNewCandidates,
} from "#services/transfer/importRegistrations";

/** Returns the mutation that picks a file. `progress` is null unless it reads one. */
export function useImportFile() {
  const { fileSystem } = useAppServices().adapters;
  const [progress, setProgress] = useState(null);
  const mutation = useMutation({
    mutationFn: () => pickImportFile(fileSystem, { onProgress: setProgress }),
    onSettled: () => setProgress(null),
  });
  return { mutation, progress };
}

/** Returns what `file` would add, the user's choices, and the mutation that saves. */
export function useImportPreview(file) {
  const services = useUserServices();
  const [moodsByLabel, setMoodsByLabel] = useState(() => new Map());
  const [isShared, setIsShared] = useState(false);
  const [progress, setProgress] = useState(0);
  const [candidates, setCandidates] = useState(() =>
    selectNewCandidates(services, file.candidates),
  );
  const customMoods = useMemo(() => countCustomMoods(candidates), [candidates]);
  const mutation = useMutation({
    mutationFn: () =>
      importCandidates(services, {
        candidates,
        moodsByLabel,
        isShared,
        onProgress: setProgress,
      }),
    onMutate: () => setProgress(0),
    // What was saved before the failure stays, whatever the user chooses next.
    onError: () => setCandidates(selectNewCandidates(services, candidates)),
  });

  return {
    candidates,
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
