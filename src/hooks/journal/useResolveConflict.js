import { useMutation } from "@tanstack/react-query";

import { useClientServices } from "#hooks/app/useClientServices";

/** Saves one of getConflictChoices over `original`, and then removes `copy`. */
export function useResolveConflict({ original, copy, onResolved }) {
  const { collections, clock } = useClientServices();
  const { registrations } = collections;
  return useMutation({
    async mutationFn(choice) {
      if (choice !== original) {
        const updatedAt = clock.getInstant();
        await registrations.save({ ...choice, updatedAt }, { base: original });
      }
      await registrations.remove(copy.id, { revision: copy.revision });
    },
    onSuccess: onResolved,
  });
}
